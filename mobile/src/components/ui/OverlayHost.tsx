import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsSettling } from '@/hooks/useIsSettling';
import { useOverlayStore } from '@/hooks/useOverlayStore';

import { ConfirmationSheet } from './ConfirmationSheet';
import { ToastHost } from './ToastHost';

const TOUCH_BLOCK_DURATION_MS = 400;

/** Stacks overlays, the confirmation and the toast over the app. Screen readers see the top layer only. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const overlayLayers = useOverlayStore((state) => state.layers);
  const confirmation = useOverlayStore((state) => state.confirmation);

  const layers: [string, ReactNode][] = [['navigator', children], ...overlayLayers];
  if (confirmation)
    layers.push([
      'confirmation',
      <ConfirmationSheet key="confirmation" confirmation={confirmation} />,
    ]);

  // A layer that opens or closes puts another control under the second tap of a double tap.
  const isSettling = useIsSettling(layers.map(([id]) => id).join(), {
    durationMs: TOUCH_BLOCK_DURATION_MS,
  });

  return (
    <>
      {layers.map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < layers.length - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
      {isSettling && (
        <View testID="touch-blocker" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
      <ToastHost />
    </>
  );
}
