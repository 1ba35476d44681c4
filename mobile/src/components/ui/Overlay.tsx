import { useIsFocused } from 'expo-router';
import { useId, useLayoutEffect, type ReactNode } from 'react';

import { useOverlayStore } from '@/hooks/useOverlayStore';

/**
 * Draws its children above the navigator while its screen is focused. It is not a native modal, so
 * overlays stack freely on iOS and toasts stay visible. The children see the root's contexts only.
 */
export function Overlay({ children }: { children: ReactNode }): null {
  const id = useId();
  const isFocused = useIsFocused();
  const setLayer = useOverlayStore((state) => state.setLayer);
  const removeLayer = useOverlayStore((state) => state.removeLayer);

  useLayoutEffect(() => {
    if (isFocused) setLayer(id, children);
    else removeLayer(id);
  }, [id, children, isFocused, setLayer, removeLayer]);

  useLayoutEffect(() => () => removeLayer(id), [id, removeLayer]);

  return null;
}
