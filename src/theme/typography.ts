export const MAX_FONT_SCALE = 2;

export const FONT_FAMILIES = {
  500: 'Montserrat_500Medium',
  600: 'Montserrat_600SemiBold',
  700: 'Montserrat_700Bold',
  800: 'Montserrat_800ExtraBold',
} as const;

interface TypeStyle {
  readonly fontSize: number;
  readonly lineHeight: number;
  readonly weight: keyof typeof FONT_FAMILIES;
  readonly letterSpacing?: number;
}

const TYPE_STYLES = {
  display: { fontSize: 44, lineHeight: 52, weight: 800, letterSpacing: -1 },
  title: { fontSize: 30, lineHeight: 36, weight: 800, letterSpacing: -0.6 },
  headline: { fontSize: 25, lineHeight: 32, weight: 800, letterSpacing: -0.4 },
  fact: { fontSize: 21, lineHeight: 29, weight: 700, letterSpacing: -0.2 },
  tabletFact: { fontSize: 30, lineHeight: 41, weight: 700, letterSpacing: -0.4 },
  longFact: { fontSize: 19, lineHeight: 26, weight: 700, letterSpacing: -0.2 },
  compactFact: { fontSize: 16, lineHeight: 21, weight: 700, letterSpacing: -0.2 },
  heading: { fontSize: 20, lineHeight: 26, weight: 700, letterSpacing: -0.2 },
  button: { fontSize: 16, lineHeight: 21, weight: 700 },
  strong: { fontSize: 15, lineHeight: 20, weight: 700 },
  label: { fontSize: 15, lineHeight: 20, weight: 600 },
  body: { fontSize: 15, lineHeight: 22, weight: 500 },
  row: { fontSize: 14, lineHeight: 19, weight: 600 },
  note: { fontSize: 14, lineHeight: 20, weight: 500 },
  chip: { fontSize: 13, lineHeight: 18, weight: 700 },
  caption: { fontSize: 13, lineHeight: 18, weight: 500 },
  footnote: { fontSize: 12, lineHeight: 16, weight: 500 },
  overline: { fontSize: 12, lineHeight: 16, weight: 700, letterSpacing: 0.8 },
  tab: { fontSize: 11, lineHeight: 15, weight: 600 },
} as const satisfies Record<string, TypeStyle>;

/** Arabic and Devanagari marks are clipped at Montserrat's line heights. */
const SYSTEM_FONT_MIN_LINE_HEIGHT = 1.45;

const LONG_FACT_LENGTH = 130;

export type TextVariant = keyof typeof TYPE_STYLES;

interface FontStyle {
  readonly fontSize: number;
  readonly lineHeight: number;
  readonly fontFamily?: string;
  readonly fontWeight?: TypeStyle['weight'];
  readonly letterSpacing?: number;
}

/** Montserrat covers Latin scripts; the others use the system font without letter spacing. */
export function getFontStyle(variant: TextVariant, isLatinScript: boolean): FontStyle {
  const { weight, fontSize, lineHeight, letterSpacing }: TypeStyle = TYPE_STYLES[variant];
  if (isLatinScript) {
    return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight, letterSpacing };
  }
  const minLineHeight = Math.round(fontSize * SYSTEM_FONT_MIN_LINE_HEIGHT);
  return { fontWeight: weight, fontSize, lineHeight: Math.max(lineHeight, minLineHeight) };
}

/** A long fact is set smaller, which leaves room for its illustration. */
export function getFactVariant(text: string): TextVariant {
  return text.length > LONG_FACT_LENGTH ? 'longFact' : 'fact';
}
