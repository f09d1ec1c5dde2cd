import { spacing, type SpacingName } from '../theme/spacing';
import { Stack, type StackProps } from './Stack';

interface RowProps extends StackProps {
  wrap?: boolean;
  /** The space between wrapped lines. Defaults to `gap`. */
  rowGap?: SpacingName;
}

export function Row({ align = 'center', wrap, rowGap, style, ...stackProps }: RowProps) {
  return (
    <Stack
      {...stackProps}
      align={align}
      style={[
        { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap', rowGap: rowGap && spacing[rowGap] },
        style,
      ]}
    />
  );
}
