import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { colors } from './colors';
import { fontFamilies } from './typography';

// `DefaultTheme` is the light theme. Paper's Babel plugin lacks `MD3LightTheme`, and would bundle every component for it.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  fonts: configureFonts({ config: { fontFamily: fontFamilies['400'] } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primaryText,
    primaryContainer: colors.primarySurface,
    secondary: colors.secondary,
    background: colors.background,
    surface: colors.surface,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.controlBorder,
    error: colors.dangerText,
    backdrop: colors.scrim,
  },
};
