import { BADGE_COLORS, INK_COLORS, PAPER_COLORS } from './colors';
import { STREAK_GRADIENT, TOPIC_GRADIENTS } from './gradients';

/** WCAG 2 success criteria 1.4.3 and 1.4.11. */
const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** Each background token, with the tokens of the text and icons that are drawn on it. */
const FOREGROUNDS_BY_BACKGROUND = {
  background: ['text', 'secondaryText', 'primary', 'accent', 'error', 'proText'],
  card: ['text', 'secondaryText', 'primary', 'accent', 'success', 'error', 'proText'],
  border: ['text'],
  segmentTrack: ['secondaryText'],
  selectedSegment: ['text'],
  primary: ['onPrimary'],
  primaryTint: ['text', 'primary'],
  accent: ['card'],
  accentTint: ['accent'],
  success: ['card'],
  successTint: ['text', 'success'],
  error: ['card'],
  errorTint: ['text', 'error'],
  pro: ['onPro'],
  proTint: ['text', 'secondaryText'],
  toast: ['onToast', 'toastAction'],
};
const TEXT_PAIRS = Object.entries(FOREGROUNDS_BY_BACKGROUND).flatMap(([background, foregrounds]) =>
  foregrounds.map((foreground) => [foreground, background]),
);
const CONTROL_PAIRS = [
  ['switchTrack', 'card'],
  ['switchThumb', 'switchTrack'],
];
const GRADIENT_TOKENS = ['onGradient', 'onGradientSecondary', 'gradientHighlight', 'gradientShade'];
const DECORATIVE_TOKENS = ['scrim', 'transparent', 'primaryBorder', 'proBorder'];
const GRADIENTS = Object.entries({ ...TOPIC_GRADIENTS, streak: STREAK_GRADIENT });

/** The channels of `#RRGGBB` or `#RRGGBBAA`, each from 0 to 255. */
function parseColor(color) {
  return color.match(/[0-9a-f]{2}/gi).map((channel) => parseInt(channel, 16));
}

/** Draws the translucent `overlay` on the opaque `background`. */
function blendColors(overlay, background) {
  const overlayChannels = parseColor(overlay);
  const alpha = overlayChannels[3] / 255;
  const channels = parseColor(background).map((channel, index) =>
    Math.round(overlayChannels[index] * alpha + channel * (1 - alpha)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

function getLuminance(color) {
  const [red, green, blue] = parseColor(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['#000000', 21],
  ['#767676', 4.54],
  ['#0000FF', 8.59],
])('computes the reference contrast of %s on white as %d', (color, expectedContrast) => {
  expect(getContrast(color, '#FFFFFF')).toBeCloseTo(expectedContrast, 2);
});

describe.each([
  ['Paper', PAPER_COLORS],
  ['Ink', INK_COLORS],
])('%s', (_, colors) => {
  it('has no token that the contrast tables omit', () => {
    const tokens = [TEXT_PAIRS, CONTROL_PAIRS, GRADIENT_TOKENS, DECORATIVE_TOKENS].flat(2);

    expect(new Set(Object.keys(colors))).toEqual(new Set(tokens));
  });

  it.each(TEXT_PAIRS)('%s on %s reaches 4.5:1', (foreground, background) => {
    const contrast = getContrast(colors[foreground], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(CONTROL_PAIRS)('%s on %s reaches 3:1', (foreground, background) => {
    const contrast = getContrast(colors[foreground], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });

  // The source panel, and with it onGradientSecondary, is in the lower half of a card.
  const addPanel = (background) => blendColors(colors.gradientHighlight, background);
  const getMidpoint = ([top, bottom]) => blendColors(`${top}80`, bottom);

  it.each([
    ['onGradient', 'the top', ([top]) => top],
    ['onGradient', 'the bottom', ([, bottom]) => bottom],
    ['onGradient', 'a chip at the top', ([top]) => blendColors(colors.gradientShade, top)],
    ['onGradient', 'the source panel at the midpoint', (ends) => addPanel(getMidpoint(ends))],
    ['onGradientSecondary', 'the midpoint', getMidpoint],
    ['onGradientSecondary', 'the source panel at the bottom', ([, bottom]) => addPanel(bottom)],
    [
      'onGradientSecondary',
      'the source panel at the midpoint',
      (ends) => addPanel(getMidpoint(ends)),
    ],
  ])('%s on %s of each gradient reaches 4.5:1', (foreground, _position, getBackground) => {
    const failures = GRADIENTS.map(([name, ends]) => ({
      name,
      contrast: getContrast(colors[foreground], getBackground(ends)),
    })).filter(({ contrast }) => !(contrast >= MIN_TEXT_CONTRAST));

    expect(failures).toEqual([]);
  });

  it.each(Object.entries(BADGE_COLORS))('an icon on the %s badge reaches 3:1', (_name, color) => {
    expect(getContrast(colors.onGradient, color)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});
