import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { OverlayContext } from './overlayContext';

/** Draws sheets and the photo viewer above its children. A screen reader finds only the top layer. */
export default function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());

  const setLayer = useCallback((id: string, node: ReactNode) => {
    setLayers((before) => {
      const next = new Map(before);
      if (node === null) next.delete(id);
      else next.set(id, node);
      return next;
    });
  }, []);

  return (
    <OverlayContext value={setLayer}>
      <View collapsable={false} aria-hidden={layers.size > 0} className="flex-1">
        {children}
      </View>
      {[...layers].map(([id, node], index) => (
        <View key={id} collapsable={false} aria-hidden={index < layers.size - 1} className="absolute inset-0">
          {node}
        </View>
      ))}
    </OverlayContext>
  );
}
