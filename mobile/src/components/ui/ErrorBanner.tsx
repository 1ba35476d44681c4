import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/lib/errorMessages';
import { isConnectionError } from '@/lib/requestError';

import { Banner } from './Banner';

/** Shows why a save failed. Renders nothing without an error. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;

  return (
    <Banner
      icon={isConnectionError(error) ? 'offline' : 'error'}
      message={getErrorMessage(t, error)}
    />
  );
}
