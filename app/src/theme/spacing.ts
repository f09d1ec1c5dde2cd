/** A 4 pt grid. `screen` is the horizontal padding of every screen. */
export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 20 } as const;

export type SpacingName = keyof typeof spacing;

export const sizes = { touchTarget: 48, input: 52, button: 56 } as const;
