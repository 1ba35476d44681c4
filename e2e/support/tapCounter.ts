import type { Page } from '@playwright/test';

export interface TapCounter {
  getTapCount(): Promise<number>;
  /** Counts each field once, however much is typed into it. */
  getTypedFieldCount(): Promise<number>;
}

/** Counts the taps that reach the page from now on. `fill` types into a field without a tap. */
export async function startTapCounter(page: Page): Promise<TapCounter> {
  const counts = await page.evaluateHandle(() => {
    const state = { tapCount: 0, typedFields: new Set<EventTarget | null>() };

    addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    addEventListener('input', (event) => state.typedFields.add(event.target), { capture: true });
    return state;
  });

  return {
    getTapCount: () => counts.evaluate((state) => state.tapCount),
    getTypedFieldCount: () => counts.evaluate((state) => state.typedFields.size),
  };
}
