const INVISIBLE_CHARACTERS = /[\p{Cc}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/gu;
/** Wingdings and Symbol glyphs are stored in the Private Use Area, which no other font can draw. */
const SYMBOL_GLYPHS: Record<string, string> = {
  '\uf0fe': '☑',
  '\uf0fd': '☒',
  '\uf0fc': '✓',
  '\uf0a8': '☐',
  '\uf06f': '☐',
  '\uf0b0': '°',
};

export function cleanText(text: string): string {
  return text
    .replace(/\s/g, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\ue000-\uf8ff]/g, (glyph) => SYMBOL_GLYPHS[glyph] ?? '•')
    .replace(/^[●○■▪◦·]/, '•')
    .replace(/^✓+/, '✓')
    .replace(/ {2,}/g, ' ')
    .trim();
}
