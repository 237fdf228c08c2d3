export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tag: 8, field: 12, card: 16, sheet: 24, round: 999 } as const;

export const shadows = {
  card: '0 1px 2px rgba(27, 24, 25, 0.06), 0 4px 14px rgba(27, 24, 25, 0.06)',
  floating: '0 4px 14px rgba(0, 0, 0, 0.24)',
} as const;

export const MIN_TOUCH_SIZE = 44;
