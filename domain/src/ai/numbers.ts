/** The zero of the Arabic, Persian, Devanagari, Bengali, Gurmukhi, Gujarati, Tamil, Thai, Lao, Burmese and Khmer digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xbe6, 0xe50, 0xed0, 0x1040, 0x17e0];
const NUMBER_WORDS = [
  'zero',
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
  'eleven',
  'twelve',
];

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Makes `1,000` equal `1000`, and `2,50` equal `2.5`. */
function normaliseNumber(number: string): string {
  if (/^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/.test(number)) return normaliseNumber(number.replaceAll(',', ''));
  return /^\d+[.,]\d+$/.test(number) ? String(Number(number.replace(',', '.'))) : number;
}

/** Returns the numbers that `text` writes in digits of any common script. */
export function findNumbers(text: string): string[] {
  const asciiText = text
    .normalize('NFKC')
    .replace(/[\u0660-\u17e9]/g, convertToAsciiDigit)
    .replaceAll('\u066b', '.');
  return (asciiText.match(/\d+(?:[.,]\d+)*/g) ?? []).map(normaliseNumber);
}

function findNumberWords(text: string): string[] {
  const words = text.toLowerCase().match(/[a-z]+/g) ?? [];
  return words
    .filter((word) => NUMBER_WORDS.includes(word))
    .map((word) => String(NUMBER_WORDS.indexOf(word)));
}

/** Returns whether `text` states a number that `passage` does not, in digits or as an English word. */
export function hasUnsupportedNumber(text: string, passage: string): boolean {
  const supported = new Set([...findNumbers(passage), ...findNumberWords(passage)]);
  // "One" is more often a pronoun than a quantity.
  const stated = [...findNumbers(text), ...findNumberWords(text).filter((number) => number !== '1')];
  return stated.some((number) => !supported.has(number));
}

/** Returns whether a translation drops or adds a number. Writing "three" as "3" is not a change. */
export function haveNumbersChanged(source: string, translation: string): boolean {
  const isMissingFrom = (text: string) => (number: string) =>
    ![...findNumbers(text), ...findNumberWords(text)].includes(number);
  return (
    findNumbers(source).some(isMissingFrom(translation)) ||
    findNumbers(translation).some(isMissingFrom(source))
  );
}
