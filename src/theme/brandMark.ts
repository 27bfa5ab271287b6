/** Side of the square viewBox. All lengths in this module are in its units. */
export const BRAND_MARK_SIZE = 100;

const CORNER_RADIUS = 10;

/** Each card rotates about the centre of its bottom-left corner arc, so those corners coincide. */
const PIVOT = { x: 44.5, y: 73 };

export interface BrandShape {
  readonly path: string;
  readonly transform: string;
  readonly color: string;
}

interface CardLayout {
  readonly width: number;
  readonly height: number;
  /** Clockwise degrees. */
  readonly angle: number;
  readonly color: string;
}

/** Narrower than the front card, so that their top-right corners stay covered. */
const BACK_CARDS: readonly CardLayout[] = [
  { width: 30, height: 55, angle: -61, color: '#8B6CFF' },
  { width: 30, height: 60, angle: -42.5, color: '#FF5482' },
  { width: 30, height: 64.5, angle: -24, color: '#FF8A2E' },
  { width: 30, height: 68.5, angle: -6, color: '#FFC533' },
];
const FRONT_CARD: CardLayout = { width: 48, height: 71, angle: 12, color: '#14B8E8' };

/** Centred on the origin. */
const SPARK_PATH = [
  'M-1.1 -15 Q0 -18 1.1 -15 C3.2 -6.4 5.6 -3.5 13 -1.1',
  'Q15.8 0 13 1.1 C5.6 3.5 3.2 6.4 1.1 15',
  'Q0 18 -1.1 15 C-3.2 6.4 -5.6 3.5 -13 1.1',
  'Q-15.8 0 -13 -1.1 C-5.6 -3.5 -3.2 -6.4 -1.1 -15 Z',
].join(' ');

/** Maps the origin to the centre of the card. */
function getCardTransform({ width, height, angle }: CardLayout): string {
  const centerOffset = `${width / 2 - CORNER_RADIUS} ${CORNER_RADIUS - height / 2}`;
  return `translate(${PIVOT.x} ${PIVOT.y}) rotate(${angle}) translate(${centerOffset})`;
}

function createCardShape(card: CardLayout): BrandShape {
  const edgeWidth = card.width - 2 * CORNER_RADIUS;
  const edgeHeight = card.height - 2 * CORNER_RADIUS;
  const arc = `a${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 1`;
  const path = [
    `M${-edgeWidth / 2} ${-card.height / 2}`,
    `h${edgeWidth} ${arc} ${CORNER_RADIUS} ${CORNER_RADIUS}`,
    `v${edgeHeight} ${arc} ${-CORNER_RADIUS} ${CORNER_RADIUS}`,
    `h${-edgeWidth} ${arc} ${-CORNER_RADIUS} ${-CORNER_RADIUS}`,
    `v${-edgeHeight} ${arc} ${CORNER_RADIUS} ${-CORNER_RADIUS} Z`,
  ].join(' ');
  return { path, transform: getCardTransform(card), color: card.color };
}

/** In paint order, from back to front. */
export const BRAND_CARDS: readonly BrandShape[] = [...BACK_CARDS, FRONT_CARD].map(createCardShape);

export const BRAND_SPARK: BrandShape = {
  path: SPARK_PATH,
  transform: getCardTransform(FRONT_CARD),
  color: '#FFFFFF',
};
