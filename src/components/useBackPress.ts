import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/ServicesContext';

/** Gives Android's back button to `onBackPress` while `isEnabled` is true. */
export function useBackPress(isEnabled: boolean, onBackPress: () => void): void {
  const { system } = useServices();
  const handleBackPress = useEffectEvent(onBackPress);
  useEffect(
    () => (isEnabled ? system.onBackPress(() => handleBackPress()) : undefined),
    [isEnabled, system],
  );
}
