import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PressHandler } from '@/hooks/useAsyncPress';
import { getErrorMessage } from '@/lib/errorMessages';
import { hasErrorCode, isConnectionError } from '@/lib/requestError';
import { navigateBack } from '@/services/navigation';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: PressHandler;
  isCompact?: boolean;
}

/** Stands in for content that could not be loaded: offline, not found, no access, or a server error. */
export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const message = getErrorMessage(t, error);
  const retryAction = { label: t('common.tryAgain'), icon: 'retry', onPress: onRetry } as const;
  const backAction = {
    label: t('common.goBack'),
    variant: 'secondary',
    onPress: navigateBack,
  } as const;

  if (isConnectionError(error)) {
    return (
      <EmptyState
        icon="offline"
        tone="warning"
        title={message}
        message={t('errors.offlineHint')}
        action={retryAction}
        isCompact={isCompact}
      />
    );
  }
  if (hasErrorCode(error, 'forbidden')) {
    return (
      <EmptyState
        icon="lock"
        tone="neutral"
        title={t('errors.noAccessTitle')}
        message={message}
        action={backAction}
        isCompact={isCompact}
      />
    );
  }
  // A link with a malformed ID is answered with `invalid_input`.
  if (hasErrorCode(error, 'not_found', 'invalid_input')) {
    return (
      <EmptyState
        icon="notFound"
        tone="neutral"
        title={t('errors.notFoundTitle')}
        message={t('errors.code.not_found')}
        action={backAction}
        isCompact={isCompact}
      />
    );
  }
  return (
    <EmptyState
      icon="error"
      tone="error"
      title={t('errors.loadFailed')}
      message={message}
      action={retryAction}
      isCompact={isCompact}
    />
  );
}
