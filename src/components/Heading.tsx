import type { ReactNode } from 'react';

import { useHasLargeText } from './layout';
import { Text, type TextProps } from './Text';
import { useScreenReaderFocus } from './useScreenReaderFocus';

interface HeadingProps extends TextProps {
  readonly children: string;
}

/** The heading of a newly shown state, step or sheet. It takes the screen reader's focus. */
export function Heading({ variant = 'heading', ...props }: HeadingProps): ReactNode {
  const headingRef = useScreenReaderFocus(props.children);
  // Scaled up, the larger variants would not fit one long word on a line.
  return (
    <Text
      ref={headingRef}
      role="heading"
      variant={useHasLargeText() ? 'button' : variant}
      {...props}
    />
  );
}
