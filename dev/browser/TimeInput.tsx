import type { ReactNode } from 'react';

import type { InlineTimePickerProps } from '../../src/services/types';
import { FONT_FAMILIES } from '../../src/theme/typography';

export function TimeInput({ time, colorScheme, onChange }: InlineTimePickerProps): ReactNode {
  return (
    <input
      type="time"
      aria-label="Time"
      defaultValue={time}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{
        colorScheme,
        font: `36px ${FONT_FAMILIES[700]}`,
        margin: 24,
        border: 0,
        background: 'none',
      }}
    />
  );
}
