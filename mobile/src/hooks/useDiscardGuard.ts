import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/services/navigation';

import { useFeedback } from './useFeedback';

/** Returns a function that asks whether to discard unsaved input. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();

  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

export interface DiscardGuard {
  /** Leaves a saved form without asking, by going back unless `navigate` is given. */
  closeScreen(navigate?: () => void): void;
}

/** Asks before the screen closes with unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!isLeavingAllowed.current) {
      const isConfirmed = await confirmDiscard();
      // A save that ended during the question has closed the screen already.
      if (!isConfirmed || isLeavingAllowed.current) return;
    }

    // `dispatch` defaults `source` to this route, which a parent stack does not hold.
    navigation.dispatch({ source: undefined, ...data.action });
  });

  return {
    closeScreen(navigate = navigateBack) {
      isLeavingAllowed.current = true;
      // The user may have left during the save, and `navigate` would then close another screen.
      if (navigation.isFocused()) navigate();
    },
  };
}
