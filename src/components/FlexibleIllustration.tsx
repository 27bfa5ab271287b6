import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration, type IllustrationProps } from './Illustration';
import { layout } from './layout';

const MAX_SIZE = 144;
const MIN_SIZE = 40;

/** Takes the height that a card's text leaves, so it shrinks before the card scrolls. */
export function FlexibleIllustration(props: Omit<IllustrationProps, 'size'>): ReactNode {
  const [height, setHeight] = useState(0);
  return (
    <View style={styles.container} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <View style={[StyleSheet.absoluteFill, layout.center]}>
        {height > 0 && <Illustration size={Math.min(height, MAX_SIZE)} {...props} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: MIN_SIZE, pointerEvents: 'none' },
});
