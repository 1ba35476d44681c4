import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConfirmationOptions } from '@/lib/confirmation';
import { getErrorMessage } from '@/lib/errorMessages';
import { hasErrorCode, RequestError } from '@/lib/requestError';

import { useAppServices } from './useAppServices';
import { useOverlayStore } from './useOverlayStore';

export interface Feedback {
  showSuccess(message: string): void;
  /** Takes a caught error, or a translated message. */
  showError(error: unknown): void;
  requestConfirmation(options: ConfirmationOptions): Promise<boolean>;
}

export function useFeedback(): Feedback {
  const { t } = useTranslation();
  const { haptics, crashReporter } = useAppServices().adapters;
  const setToast = useOverlayStore((state) => state.setToast);
  const requestConfirmation = useOverlayStore((state) => state.requestConfirmation);

  return useMemo(
    () => ({
      showSuccess(message) {
        haptics.notifySuccess();
        setToast({ message, isError: false });
      },
      showError(error) {
        // Sign-out aborts requests, and their failure is not the next user's concern.
        if (hasErrorCode(error, 'session_ended')) return;

        if (error instanceof Error && !(error instanceof RequestError))
          crashReporter.recordError(error);
        haptics.notifyError();
        setToast({
          message: typeof error === 'string' ? error : getErrorMessage(t, error),
          isError: true,
        });
      },
      requestConfirmation,
    }),
    [t, haptics, crashReporter, setToast, requestConfirmation],
  );
}
