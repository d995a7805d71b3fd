export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  control: 10,
  field: 12,
  tile: 14,
  card: 16,
  chip: 20,
  sheet: 28,
  round: 999,
} as const;

export const breakpoints = { roomy: 480, wide: 768, desktop: 1024 } as const;

export const TOUCH_TARGET = 44;
export const FIELD_HEIGHT = 52;
export const HEADER_HEIGHT = 68;
export const TOP_BAR_HEIGHT = 60;
