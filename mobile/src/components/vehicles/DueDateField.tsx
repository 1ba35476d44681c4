import { endOfDay, min, startOfDay } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SelectField } from '@/components/ui/SelectField';
import { Column, Row } from '@/components/ui/Stack';
import { useAppServices } from '@/hooks/useAppServices';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { joinParts } from '@/lib/formatters';

interface DueDateFieldProps {
  /** The last instant of the local day, as an ISO string. */
  value: string | null | undefined;
  onChange: (dueAt: string | null) => void;
}

export function DueDateField({ value, onChange }: DueDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useAppServices().adapters;
  const { formatDate, formatDay } = useFormatters();
  const now = useNow();
  const [isPicking, setIsPicking] = useState(false);

  const date = value ? new Date(value) : now;
  const dateText = joinParts(...new Set([formatDay(date), formatDate(date)]));

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function confirmDate(pickedDate: Date): void {
    setIsPicking(false);
    onChange(endOfDay(pickedDate).toISOString());
  }

  return (
    <Row align="flex-end">
      <Column grow>
        <SelectField
          label={t('vehicles.form.dueDate')}
          icon="calendarOutline"
          placeholder={t('vehicles.form.noDueDate')}
          value={value ? dateText : undefined}
          onPress={openPicker}
        />
      </Column>
      {!!value && (
        <IconButton
          icon="close"
          label={t('vehicles.form.clearDueDate')}
          onPress={() => onChange(null)}
        />
      )}
      {isPicking && (
        <DatePicker
          mode="date"
          value={date}
          minimumDate={startOfDay(min([now, date]))}
          onConfirm={confirmDate}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}
