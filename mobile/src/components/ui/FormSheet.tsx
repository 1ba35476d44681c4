import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDiscardConfirmation } from '@/hooks/useDiscardGuard';
import type { FormSubmission } from '@/hooks/useFormSubmission';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import type { SheetProps } from './SheetFrame';
import { Row } from './Stack';

interface FormSheetProps extends Omit<SheetProps, 'footer'> {
  submission: FormSubmission;
  submitLabel: string;
  isDirty: boolean;
  /** For a sheet that stays open after saving. */
  hasDoneButton?: boolean;
}

/** A sheet with a submit button, which asks before it closes with unsaved input. */
export function FormSheet({
  submission,
  submitLabel,
  isDirty,
  hasDoneButton,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      <ErrorBanner error={submission.error} />
      <Row align="stretch">
        {hasDoneButton && (
          <Button
            label={t('common.done')}
            variant="secondary"
            onPress={() => void requestClose()}
            style={styles.button}
          />
        )}
        <Button
          label={submitLabel}
          isBusy={submission.isSubmitting}
          onPress={submission.submit}
          style={styles.button}
        />
      </Row>
    </>
  );

  return <BottomSheet {...sheetProps} footer={footer} onClose={requestClose} />;
}

const styles = StyleSheet.create({ button: { flex: 1 } });
