import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, type SpacingName } from '../theme/spacing';

export interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Stack({ gap = 'md', align, justify, fill, style, ...viewProps }: StackProps) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...viewProps} style={[layout, fill && { flex: 1 }, style]} />;
}
