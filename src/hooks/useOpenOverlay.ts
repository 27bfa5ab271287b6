import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** The name of a screen's open sheet or dialog. It closes when the screen loses focus. */
export function useOpenOverlay<Name extends string>(): [Name | null, (name: Name | null) => void] {
  const [name, setName] = useState<Name | null>(null);
  useFocusEffect(useCallback(() => () => setName(null), []));
  return [name, setName];
}
