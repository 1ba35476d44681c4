import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';

import { useAppServices } from './useAppServices';

export interface IdempotencyKeyGetter {
  /** Returns the previous key while `input` is deeply equal to the previous input. */
  (input: unknown): string;
  /** Makes the next call return a new key. Call it after a success if the screen stays open. */
  reset(): void;
}

function createKeyGetter(createId: () => string): IdempotencyKeyGetter {
  let previous: { inputHash: string; key: string } | null = null;

  function getKey(input: unknown): string {
    const inputHash = hashKey([input]);

    if (previous?.inputHash !== inputHash) previous = { inputHash, key: createId() };
    return previous.key;
  }

  function reset(): void {
    previous = null;
  }

  return Object.assign(getKey, { reset });
}

export function useIdempotencyKey(): IdempotencyKeyGetter {
  const { adapters } = useAppServices();
  const [getKey] = useState(() => createKeyGetter(() => adapters.createId()));

  return getKey;
}
