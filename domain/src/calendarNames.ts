// Months from January, then weekdays from Monday.
const ENGLISH_PREFIXES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec Mon Tue Wed Thu Fri Sat Sun'.split(
  ' ',
);

/** From Unicode CLDR. Some builds of ICU omit these languages, and then write English names or "M01". */
const NAMES_BY_LANGUAGE: Record<string, string[]> = {
  ne: [
    ...'जनवरी फेब्रुअरी मार्च अप्रिल मे जुन जुलाई अगस्ट सेप्टेम्बर अक्टोबर नोभेम्बर डिसेम्बर'.split(' '),
    ...'सोमबार मङ्गलबार बुधबार बिहिबार शुक्रबार शनिबार आइतबार'.split(' '),
  ],
  pa: [
    ...'ਜਨਵਰੀ ਫ਼ਰਵਰੀ ਮਾਰਚ ਅਪ੍ਰੈਲ ਮਈ ਜੂਨ ਜੁਲਾਈ ਅਗਸਤ ਸਤੰਬਰ ਅਕਤੂਬਰ ਨਵੰਬਰ ਦਸੰਬਰ'.split(' '),
    ...'ਸੋਮਵਾਰ ਮੰਗਲਵਾਰ ਬੁੱਧਵਾਰ ਵੀਰਵਾਰ ਸ਼ੁੱਕਰਵਾਰ ਸ਼ਨੀਵਾਰ ਐਤਵਾਰ'.split(' '),
  ],
};

export function hasCalendarNames(language: string): boolean {
  return language in NAMES_BY_LANGUAGE;
}

/** Replaces each English month and weekday name in `text`, abbreviated or not, if `language` has names here. */
export function translateCalendarNames(text: string, language: string): string {
  const names = NAMES_BY_LANGUAGE[language];
  if (!names) return text;
  return text.replace(/[A-Z][a-z]{2,}/g, (word) => names[ENGLISH_PREFIXES.indexOf(word.slice(0, 3))] ?? word);
}
