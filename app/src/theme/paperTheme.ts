import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colors } from './colors';
import { fontFamilies } from './typography';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fontFamilies['400'] } }),
  colors: {
    ...MD3LightTheme.colors,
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
