import { randomUUID } from 'node:crypto';

import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import type { AppServices } from '@/createAppServices';

import { AppServicesContext } from '../useAppServices';
import { useIdempotencyKey } from '../useIdempotencyKey';

const services = { adapters: { createId: (): string => randomUUID() } } as AppServices;

function ServicesProvider({ children }: { children: ReactNode }) {
  return <AppServicesContext value={services}>{children}</AppServicesContext>;
}

function renderKeyHook() {
  return renderHook(useIdempotencyKey, { wrapper: ServicesProvider });
}

test('equal input keeps its key across renders', () => {
  const { result, rerender } = renderKeyHook();
  const firstKey = result.current({ regNo: 'ABC123', make: 'Volvo' });

  rerender(undefined);

  expect(result.current({ make: 'Volvo', regNo: 'ABC123' })).toBe(firstKey);
});

test('changed input gets a new key', () => {
  const getKey = renderKeyHook().result.current;

  expect(getKey('Lot A')).not.toBe(getKey('Lot B'));
});

test('equal input gets a new key after a reset', () => {
  const getKey = renderKeyHook().result.current;
  const firstKey = getKey('Lot A');

  getKey.reset();

  expect(getKey('Lot A')).not.toBe(firstKey);
});
