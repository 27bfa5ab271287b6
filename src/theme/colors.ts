const SHARED_COLORS = {
  pro: '#FFC533',
  onPro: '#2B1D00',
  /** Text and shapes on a topic's gradient. */
  onGradient: '#FFFFFF',
  onGradientSecondary: '#DDE3EE',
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
  proBorder: '#E3B23C',
  proTint: '#FFF6DC',
  switchTrack: '#7C93AD',
  segmentTrack: '#CFDDEC',
  selectedSegment: '#FFFFFF',
  primaryBorder: '#9CC8E2',
  toast: '#0A1628',
  onToast: '#FFFFFF',
  toastAction: '#22C3EE',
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
  proBorder: '#8A6D1F',
  proTint: '#262D37',
  switchTrack: '#587294',
  segmentTrack: '#142238',
  selectedSegment: '#27466F',
  primaryBorder: '#1B5573',
  toast: '#E8F0FA',
  onToast: '#0A1628',
  toastAction: '#006C99',
};

/** The squares behind the white icons of settings rows, in both themes. */
export const BADGE_COLORS = {
  indigo: '#4B3BC4',
  orange: '#B8480F',
  gold: '#866A08',
  magenta: '#A52C96',
  blue: '#2F5FD0',
  teal: '#0E7A78',
  slate: '#3E6389',
  green: '#0B7F58',
  red: '#BC2F2F',
} as const;
