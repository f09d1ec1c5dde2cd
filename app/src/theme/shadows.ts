/** Spread into a style: `{ ...shadows.card }`. */
export const shadows = {
  card: { boxShadow: '0 1px 6px rgba(17, 24, 39, 0.08)' },
  floating: { boxShadow: '0 3px 16px rgba(17, 24, 39, 0.16)' },
} as const;
