const SHARED_COLORS = {
  pro: '#FFC533',
  onPro: '#2B1D00',
  /** Text and shapes on a topic's gradient. */
  onGradient: '#FFFFFF',
  gradientHighlight: '#FFFFFF1F',
  gradientShade: '#00000047',
  switchThumb: '#FFFFFF',
  scrim: '#030914A6',
  transparent: '#00000000',
};

export const PAPER_COLORS = {
  ...SHARED_COLORS,
  background: '#E8F0FA',
  card: '#FFFFFF',
  border: '#CFDDEC',
  text: '#0A1628',
  secondaryText: '#45617E',
  primary: '#006C99',
  onPrimary: '#FFFFFF',
  primaryTint: '#D5EAF7',
  accent: '#B04900',
  accentTint: '#FCEBDD',
  success: '#04734F',
  successTint: '#E1F1EA',
  error: '#C22323',
  errorTint: '#FBE9E9',
  proText: '#7D5A00',
  proTint: '#FFF6DC',
  switchTrack: '#7C93AD',
};

export type Colors = Readonly<typeof PAPER_COLORS>;
export type ColorName = keyof Colors;

export const INK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#0A1628',
  card: '#142238',
  border: '#1E3A5F',
  text: '#FFFFFF',
  secondaryText: '#9DB2CC',
  primary: '#22C3EE',
  onPrimary: '#04202E',
  primaryTint: '#12344F',
  accent: '#FF9F2E',
  accentTint: '#3A3133',
  success: '#3DDC97',
  successTint: '#153A3F',
  error: '#FF7A85',
  errorTint: '#38293F',
  proText: '#FFC533',
  proTint: '#262D37',
  switchTrack: '#587294',
};
