/** Renders assets/icons/ from the brand mark: `npx tsx scripts/assets/renderIcons.ts`. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import {
  BRAND_CARDS,
  BRAND_MARK_SIZE,
  BRAND_SPARK,
  type BrandShape,
} from '../../src/theme/brandMark';
import { INK_COLORS } from '../../src/theme/colors';

interface Icon {
  readonly fileName: string;
  readonly pixelSize: number;
  readonly markup: string;
}

const OUTPUT_DIRECTORY = join(__dirname, '../../assets/icons');

/** Android's safe zone is a centred circle, 66 dp wide on a 108 dp layer. */
const ANDROID_SAFE_ZONE_SCALE = 0.53;

const FULL_SIZE_ATTRIBUTES = `width="${BRAND_MARK_SIZE}" height="${BRAND_MARK_SIZE}"`;

const BACKGROUND_MARKUP = `
  <radialGradient id="background" cy="0.3" r="0.75">
    <stop stop-color="${INK_COLORS.border}" />
    <stop offset="1" stop-color="${INK_COLORS.background}" />
  </radialGradient>
  <rect ${FULL_SIZE_ATTRIBUTES} fill="url(#background)" />`;

function drawShape(shape: BrandShape, attributes = `fill="${shape.color}"`): string {
  return `<path d="${shape.path}" transform="${shape.transform}" ${attributes} />`;
}

function drawFlatMark(): string {
  return [...BRAND_CARDS, BRAND_SPARK].map((shape) => drawShape(shape)).join('');
}

/** Shadows are clipped to the cards, since Android launchers add their own outer shadow. */
function drawShadedMark(): string {
  const cards = BRAND_CARDS.map(
    (card) => `
      <g clip-path="url(#silhouette)">
        ${drawShape(card, `fill="${INK_COLORS.background}" opacity="0.42" filter="url(#shadow)"`)}
      </g>
      ${drawShape(card)}
      ${drawShape(card, 'fill="url(#highlight)"')}`,
  );
  return `
    <clipPath id="silhouette">${drawFlatMark()}</clipPath>
    <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
      <feGaussianBlur stdDeviation="1.5" />
    </filter>
    <linearGradient id="highlight" x2="0" y2="1">
      <stop stop-color="white" stop-opacity="0.24" />
      <stop offset="0.6" stop-color="white" stop-opacity="0" />
    </linearGradient>
    ${cards.join('')}
    ${drawShape(BRAND_SPARK)}`;
}

/** Android reads only the alpha channel, so the gaps and the spark are transparent. */
function drawMonochromeMark(gapWidth: number): string {
  const cardAttributes = `fill="white" stroke="black" stroke-width="${2 * gapWidth}" paint-order="stroke"`;
  return `
    <mask id="mark">
      ${BRAND_CARDS.map((card) => drawShape(card, cardAttributes)).join('')}
      ${drawShape(BRAND_SPARK, 'fill="black"')}
    </mask>
    <rect ${FULL_SIZE_ATTRIBUTES} fill="white" mask="url(#mark)" />`;
}

function scaleMark(markup: string, scale: number): string {
  const margin = (BRAND_MARK_SIZE * (1 - scale)) / 2;
  return `<g transform="translate(${margin} ${margin}) scale(${scale})">${markup}</g>`;
}

function renderIcon({ pixelSize, markup }: Icon): Buffer {
  const viewBox = `0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${markup}</svg>`;
  return new Resvg(svg, { fitTo: { mode: 'width', value: pixelSize } }).render().asPng();
}

const ICONS: readonly Icon[] = [
  {
    fileName: 'icon.png',
    pixelSize: 1024,
    markup: BACKGROUND_MARKUP + scaleMark(drawShadedMark(), 0.85),
  },
  {
    fileName: 'adaptive-icon.png',
    pixelSize: 1024,
    markup: scaleMark(drawShadedMark(), ANDROID_SAFE_ZONE_SCALE),
  },
  {
    fileName: 'monochrome-icon.png',
    pixelSize: 1024,
    markup: scaleMark(drawMonochromeMark(2.4), ANDROID_SAFE_ZONE_SCALE),
  },
  { fileName: 'notification-icon.png', pixelSize: 96, markup: drawMonochromeMark(3.4) },
  { fileName: 'splash-icon.png', pixelSize: 1024, markup: drawFlatMark() },
];

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const icon of ICONS) {
  writeFileSync(join(OUTPUT_DIRECTORY, icon.fileName), renderIcon(icon));
  console.log(`Rendered ${icon.fileName} (${icon.pixelSize} px)`);
}
