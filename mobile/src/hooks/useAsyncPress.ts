import { useRef, useState } from 'react';

export type PressHandler = () => unknown;

/** Ignores further presses while the promise that `onPress` returned is pending. */
export function useAsyncPress(onPress: PressHandler): {
  isPending: boolean;
  handlePress(): Promise<void>;
} {
  const [isPending, setIsPending] = useState(false);
  // State alone would let a second tap through before the next render.
  const isRunning = useRef(false);

  async function handlePress(): Promise<void> {
    if (isRunning.current) return;

    const result = onPress();
    if (!(result instanceof Promise)) return;

    isRunning.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { isPending, handlePress };
}
