import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

interface SetupPromptProps {
  isCompact?: boolean;
  onLeave?: () => void;
}

/** Stands in for a form that cannot be filled in before the dealer has a station. */
export function SetupPrompt({ isCompact, onLeave }: SetupPromptProps): ReactNode {
  const { t } = useTranslation();

  function openAdmin(): void {
    onLeave?.();
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/admin?section=facilities');
  }

  return (
    <EmptyState
      icon="workshop"
      title={t('planning.setup.title')}
      message={t('planning.setup.message')}
      action={{ label: t('planning.setup.action'), onPress: openAdmin }}
      isCompact={isCompact}
    />
  );
}
