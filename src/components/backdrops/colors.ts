export const HIGHLIGHT_COLOR = '#FFFFFF';
export const SHADE_COLOR = '#000000';

export const ACCENT_COLORS = {
  cyan: '#8FE3FA',
  pink: '#FFB3D4',
  yellow: '#FFDD7A',
  green: '#A9EDA0',
  orange: '#FFB085',
} as const;
