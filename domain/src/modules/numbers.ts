/** The zero of each script's digits: Arabic, Persian, nine Indic scripts, Thai, Lao, Tibetan, Burmese, Khmer. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20, 0x1040,
  0x17e0,
];

/** Indexed by value. */
const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');

const NUMBER_PATTERN = /([1-9]\d{0,2}(?:[,. ]\d{3})+(?!\d)|\d+)(?:[.,](\d+))?/g;

function convertDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint < candidate + 10);
  return zero === undefined ? digit : String(codePoint - zero);
}

/**
 * Returns the numbers written in digits of any script, without thousands separators and with a decimal
 * point. They stay text, because `000` is a telephone number and not zero.
 */
export function extractNumbers(text: string): string[] {
  const latinText = text
    .normalize('NFKC')
    .replace(/\p{Nd}/gu, convertDigit)
    .replace(/[\u066B\u066C]/g, '.');
  const numbers = [...latinText.matchAll(NUMBER_PATTERN)].map(([, whole = '', fraction = '']) =>
    [whole.replace(/\D/g, ''), fraction.replace(/0+$/, '')].filter(Boolean).join('.'),
  );
  return [...new Set(numbers)];
}

/** Returns the numbers in `text` that `reference` states neither in digits nor as an English word. */
export function findUnsupportedNumbers(text: string, reference: string): string[] {
  const wordValues = reference
    .toLowerCase()
    .split(/[^a-z]+/)
    .map((word) => String(NUMBER_WORDS.indexOf(word)));
  const supportedNumbers = new Set([...extractNumbers(reference), ...wordValues]);
  return extractNumbers(text).filter((number) => !supportedNumbers.has(number));
}

/** Returns the numbers that a translation dropped or added. */
export function findChangedNumbers(source: string, translation: string): string[] {
  return [...findUnsupportedNumbers(source, translation), ...findUnsupportedNumbers(translation, source)];
}
