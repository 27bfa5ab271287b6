import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { BRAND_CARDS, BRAND_MARK_SIZE, BRAND_SPARK } from '../theme/brandMark';

const VIEW_BOX = `0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}`;
const SHAPES = [...BRAND_CARDS, BRAND_SPARK];

interface BrandMarkProps {
  readonly size: number;
}

export function BrandMark({ size }: BrandMarkProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} aria-hidden>
      {SHAPES.map(({ path, transform, color }) => (
        <Path key={color} d={path} transform={transform} fill={color} />
      ))}
    </Svg>
  );
}
