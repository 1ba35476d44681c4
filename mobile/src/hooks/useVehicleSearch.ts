import { normalizeIdentifier } from '@prepline/contract';
import { useEffect, useState } from 'react';

const SEARCH_DEBOUNCE_MS = 200;

export interface VehicleSearch {
  text: string;
  setText(text: string): void;
  /** `text`, normalized, once the user has stopped typing. */
  search: string;
}

export function useVehicleSearch(): VehicleSearch {
  const [text, setText] = useState('');
  const [search, setSearch] = useState('');

  useEffect(() => {
    const timer = setTimeout(
      () => setSearch(normalizeIdentifier(text)),
      text === '' ? 0 : SEARCH_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [text]);

  return { text, setText, search };
}
