import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export function CoordinatorLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
