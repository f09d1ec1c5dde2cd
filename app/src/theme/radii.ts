export const radii = { chip: 10, input: 12, button: 14, card: 16, media: 24, sheet: 30, full: 999 } as const;
