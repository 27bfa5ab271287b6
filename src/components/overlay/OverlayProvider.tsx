import { createContext, type ReactNode, use, useId, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';

import { withEntry, withoutEntry } from '../../domain/collections';
import { layout } from '../layout';
import { OverlayLayer, type OverlayProps } from './OverlayLayer';

type Layers = ReadonlyMap<string, OverlayProps & { readonly isOpen: boolean }>;

const OverlayContext = createContext<(update: (layers: Layers) => Layers) => void>(() => {
  throw new Error('Overlay requires an OverlayProvider');
});

/**
 * Draws sheets and dialogs above `children`, in the same native window. A native modal would cover
 * the toast, and iOS cannot present the mail composer or share sheet while one is closing.
 */
export function OverlayProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const [layers, setLayers] = useState<Layers>(new Map());
  const topLayerId = [...layers].findLast(([, layer]) => layer.isOpen)?.[0];
  return (
    <OverlayContext value={setLayers}>
      <View collapsable={false} aria-hidden={topLayerId !== undefined} style={layout.fill}>
        {children}
      </View>
      {[...layers].map(([id, layer]) => (
        <OverlayLayer
          key={id}
          {...layer}
          isTopLayer={id === topLayerId}
          onClosed={() => setLayers((current) => withoutEntry(current, id))}
        />
      ))}
    </OverlayContext>
  );
}

/** Shows `children` in the provider while mounted, and animates them out on unmount. */
export function Overlay({ placement, onDismiss, children }: OverlayProps): null {
  const id = useId();
  const setLayers = use(OverlayContext);

  useLayoutEffect(() => {
    const setLayer = (isOpen: boolean): void =>
      setLayers((layers) => withEntry(layers, id, { placement, onDismiss, children, isOpen }));
    setLayer(true);
    return () => setLayer(false);
  }, [children, id, onDismiss, placement, setLayers]);

  return null;
}
