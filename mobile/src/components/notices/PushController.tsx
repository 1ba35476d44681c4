import type { ReactNode } from 'react';

import { useAppBadge } from '@/hooks/useAppBadge';
import { usePreferences, useUpdatePreferences } from '@/hooks/usePreferences';
import { usePushEvents } from '@/hooks/usePushEvents';
import { usePushPermission } from '@/hooks/usePushPermission';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { useUser } from '@/hooks/useSession';

import { PushPrompt } from './PushPrompt';

/** Connects the signed-in user to pushes, and asks them once for the permission. */
export function PushController(): ReactNode {
  const { notifyEnabled } = useUser();
  const { permission, requestPermission } = usePushPermission();
  const isPromptDue = usePreferences((state) => state.isRestored && !state.hasSeenPushPrompt);
  const updatePreferences = useUpdatePreferences();

  usePushRegistration();
  usePushEvents();
  useAppBadge();

  if (permission !== 'requestable' || !isPromptDue || !notifyEnabled) return null;

  function closePrompt(): void {
    updatePreferences({ hasSeenPushPrompt: true });
  }

  function allowPushes(): void {
    closePrompt();
    requestPermission();
  }

  return <PushPrompt onAllow={allowPushes} onClose={closePrompt} />;
}
