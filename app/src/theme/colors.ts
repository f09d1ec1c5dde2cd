export const colors = {
  /** Labels on `primary` use `text`: white has only 2.8:1 contrast. */
  primary: '#FF6B35',
  primaryPressed: '#F25A22',
  primaryText: '#C2410C',
  primarySurface: '#FFF5F2',
  primarySoft: '#FFE8DE',
  header: '#FF8A37',

  secondary: '#1B365D',
  secondaryLight: '#27497C',
  secondaryDark: '#142848',
  onSecondaryMuted: '#D5DEEB',
  onSecondaryAccent: '#FFB98A',

  text: '#111827',
  /** Secondary text on tinted backgrounds, where `textMuted` falls below 4.5:1. */
  textSecondary: '#4B5563',
  /** Secondary text on `surface` and `background` only. */
  textMuted: '#6B7280',
  textInverse: '#FFFFFF',

  background: '#F9FAFB',
  surface: '#FFFFFF',
  surfaceMuted: '#F0F2F5',
  border: '#E5E7EB',
  borderStrong: '#D1D5DB',
  /** Outlines of inputs and switches, which need 3:1 against `surface`. */
  controlBorder: '#8B93A1',
  scrim: 'rgba(17, 24, 39, 0.55)',
  pressedOverlay: 'rgba(17, 24, 39, 0.07)',
  transparent: 'transparent',

  success: '#10B981',
  successText: '#047857',
  successSurface: '#D1FAE5',
  warning: '#F59E0B',
  /** Yellow, because `warning` over a whole header looks like `header`. */
  warningHeader: '#FBBF24',
  warningText: '#92400E',
  warningSurface: '#FEF3C7',
  danger: '#EF4444',
  dangerText: '#B91C1C',
  dangerSurface: '#FEE2E2',
  info: '#3B82F6',
  infoText: '#1E40AF',
  infoSurface: '#EFF6FF',
  infoSoft: '#DBEAFE',
} as const;

export type ColorName = keyof typeof colors;

export type Tone = 'neutral' | 'primary' | 'info' | 'success' | 'warning' | 'danger';

/** Each `text` colour has at least 4.5:1 contrast on its `surface`; `solid` fills bars and rings. */
export const tones: Record<Tone, { solid: ColorName; text: ColorName; surface: ColorName }> = {
  neutral: { solid: 'controlBorder', text: 'textSecondary', surface: 'surfaceMuted' },
  primary: { solid: 'primary', text: 'primaryText', surface: 'primarySurface' },
  info: { solid: 'info', text: 'infoText', surface: 'infoSurface' },
  success: { solid: 'success', text: 'successText', surface: 'successSurface' },
  warning: { solid: 'warning', text: 'warningText', surface: 'warningSurface' },
  danger: { solid: 'danger', text: 'dangerText', surface: 'dangerSurface' },
};

/** Backgrounds of picture tiles, keyed by `PictureTint`. */
export const tints = {
  blue: '#E3EEFE',
  orange: '#FFF1DF',
  yellow: '#FEF6D5',
  green: '#E3FAEE',
  red: '#FFEDEA',
  purple: '#F2ECFE',
} as const;
