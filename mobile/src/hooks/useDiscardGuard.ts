import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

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

/** Asks before the screen closes with unsaved input. Call `allowLeaving` after saving, then navigate. */
export function useDiscardGuard(hasUnsavedInput: boolean): { allowLeaving(): void } {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!isLeavingAllowed.current && !(await confirmDiscard())) return;

    // `dispatch` defaults `source` to this route, which a parent stack does not hold.
    navigation.dispatch({ source: undefined, ...data.action });
  });

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
