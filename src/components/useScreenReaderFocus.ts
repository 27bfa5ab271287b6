import { type RefObject, useEffect, useRef } from 'react';
import type { Text } from 'react-native';

import { useServices } from '../services/ServicesContext';

/** A screen reader ignores a focus request for a view that is still moving in. */
const FOCUS_DELAY_MS = 350;

/** Moves the screen reader to the returned ref's text whenever `focusKey` takes a non-null value. */
export function useScreenReaderFocus(focusKey: string | null): RefObject<Text | null> {
  const { screenReader } = useServices();
  const textRef = useRef<Text>(null);

  useEffect(() => {
    if (focusKey === null) return undefined;
    const timer = setTimeout(() => {
      if (textRef.current) screenReader.focus(textRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [focusKey, screenReader]);

  return textRef;
}
