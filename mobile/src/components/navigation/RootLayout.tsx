import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { FONT_FILES } from '@/constants/fonts';
import { useSessionStatus } from '@/hooks/useSession';

import { RootProviders } from './RootProviders';

export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const sessionStatus = useSessionStatus();
  const isReady = (areFontsLoaded || fontError !== null) && sessionStatus !== 'restoring';

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <RootProviders>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={sessionStatus === 'signed_in'}>
          <Stack.Screen name="(signedIn)" />
        </Stack.Protected>
        <Stack.Protected guard={sessionStatus === 'signed_out'}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </RootProviders>
  );
}
