export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADII = { badge: 9, thumbnail: 14, row: 16, tile: 20, card: 24, pill: 999 } as const;

export const SIZES = {
  touchTarget: 48,
  button: 54,
  smallThumbnail: 36,
  maxContentWidth: 640,
  maxDialogWidth: 400,
} as const;

export const DURATIONS_MS = {
  sheet: 260,
  dialog: 180,
  fade: 220,
  celebration: 700,
  doubleTap: 200,
} as const;

export const DISABLED_OPACITY = 0.45;
