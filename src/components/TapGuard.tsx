import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { DURATIONS_MS } from '../theme/tokens';

/**
 * Absorbs touches just after it mounts, so that the second half of a double tap does not press a
 * control that has appeared under the finger.
 */
export function TapGuard({ style, ...props }: ViewProps): ReactNode {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DURATIONS_MS.doubleTap);
    return () => clearTimeout(timer);
  }, []);

  return <View collapsable={false} style={[style, isBlocking && styles.blocking]} {...props} />;
}

const styles = StyleSheet.create({
  blocking: { pointerEvents: 'box-only' },
});
