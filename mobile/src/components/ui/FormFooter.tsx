import type { ReactNode } from 'react';

import type { FormSubmission } from '@/hooks/useFormSubmission';

import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';

/** A screen's submit button, below the reason that its last save failed. */
export function FormFooter({
  label,
  submission,
}: {
  label: string;
  submission: FormSubmission;
}): ReactNode {
  return (
    <>
      <ErrorBanner error={submission.error} />
      <Button label={label} isBusy={submission.isSubmitting} onPress={submission.submit} />
    </>
  );
}
