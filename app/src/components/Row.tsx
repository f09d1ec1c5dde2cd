import { Stack, type StackProps } from './Stack';

export function Row({ align = 'center', wrap, style, ...stackProps }: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      {...stackProps}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
