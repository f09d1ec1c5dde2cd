export const fontFamilies = {
  '400': 'Lexend_400Regular',
  '500': 'Lexend_500Medium',
  '600': 'Lexend_600SemiBold',
} as const;

export const typography = {
  title: { fontSize: 26, lineHeight: 33, weight: '600' },
  heading: { fontSize: 20, lineHeight: 26, weight: '600' },
  lesson: { fontSize: 20, lineHeight: 30, weight: '400' },
  cardTitle: { fontSize: 17, lineHeight: 23, weight: '600' },
  bodyLarge: { fontSize: 17, lineHeight: 25, weight: '400' },
  body: { fontSize: 15, lineHeight: 22, weight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 21, weight: '600' },
  label: { fontSize: 15, lineHeight: 21, weight: '500' },
  caption: { fontSize: 13, lineHeight: 18, weight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, weight: '600' },
} as const;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
const MAX_TITLE_FONT_SCALE = 1.5;

/** Titles start large, so they grow less than other text, as the system's own do. */
export function getMaxFontScale(variant: TextVariant): number {
  return variant === 'title' ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE;
}

/** Greek to the South-East Asian scripts, CJK and Hangul, and the Arabic presentation forms. */
const NON_LATIN_PATTERN = /[\u0370-\u1CFF\u2E80-\uD7FF\uF900-\uFDFF\uFE70-\uFEFC]/;

/** Stacked marks in Thai, Devanagari and Arabic are clipped at Latin line heights. */
const NON_LATIN_LINE_HEIGHT_RATIO = 1.5;

/** Returns Lexend for Latin `text`, and the system font at the same weight for other scripts. */
export function getTextStyle(variant: TextVariant, text = '') {
  const { fontSize, lineHeight, weight } = typography[variant];
  if (NON_LATIN_PATTERN.test(text)) {
    return { fontSize, lineHeight: Math.round(fontSize * NON_LATIN_LINE_HEIGHT_RATIO), fontWeight: weight };
  }
  return { fontSize, lineHeight, fontFamily: fontFamilies[weight] };
}

/** For a field that takes a site code or a sign-in code, which is copied one character at a time. */
export const codeInputStyle = { ...getTextStyle('heading'), letterSpacing: 6, textAlign: 'center' } as const;
