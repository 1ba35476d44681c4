import { useEffect, useRef, useState } from 'react';

import { useFeedback } from './useFeedback';

export interface SaveError {
  error: unknown;
  /** Sets `error`, or shows a toast if the form was closed during the save. */
  reportError(error: unknown): void;
  clearError(): void;
}

export function useSaveError(): SaveError {
  const { showError } = useFeedback();
  const [error, setError] = useState<unknown>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return {
    error,
    reportError: (failure) => (isMounted.current ? setError(failure) : showError(failure)),
    clearError: () => setError(null),
  };
}
