import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import type { FormSubmission } from '@/hooks/useFormSubmission';
import { hasErrorCode } from '@/lib/requestError';

interface CorrectionFooterProps {
  submission: FormSubmission;
  submitLabel: string;
  /** Says what to do after a version conflict. */
  conflictMessage: string;
}

export function CorrectionFooter({
  submission,
  submitLabel,
  conflictMessage,
}: CorrectionFooterProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      {hasErrorCode(submission.error, 'version_conflict') ? (
        <Banner title={t('errors.code.version_conflict')} message={conflictMessage} />
      ) : (
        <ErrorBanner error={submission.error} />
      )}
      <Button label={submitLabel} onPress={submission.submit} />
    </>
  );
}
