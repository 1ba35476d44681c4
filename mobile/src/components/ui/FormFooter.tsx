import type { ReactNode } from 'react';

import type { FormSubmission } from '@/hooks/useFormSubmission';

import { Banner } from './Banner';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';

interface FormFooterProps {
  label: string;
  submission: FormSubmission;
  /** Replaces the general message of the submission's error. */
  refusal?: string;
}

/** A screen's submit button, below the reason that its last save failed. */
export function FormFooter({ label, submission, refusal }: FormFooterProps): ReactNode {
  return (
    <>
      {refusal ? <Banner message={refusal} /> : <ErrorBanner error={submission.error} />}
      <Button label={label} isBusy={submission.isSubmitting} onPress={submission.submit} />
    </>
  );
}
