import {
  createStationSchema,
  DEFAULT_IDLE_THRESHOLD_HOURS,
  MAX_NAME_LENGTH,
  STATION_KINDS,
  type Facility,
  type Station,
} from '@prepline/contract';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Field } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAdminRefetch } from '@/hooks/useAdminRefetch';
import { useAdminSave } from '@/hooks/useAdminSave';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppServices } from '@/hooks/useAppServices';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { pickChangedFields } from '@/lib/changedFields';
import { getDuplicateNameFailure } from '@/lib/refusals';

import { AddedNames } from './AddedNames';
import { DeleteButton } from './DeleteButton';

const stationFormSchema = createStationSchema.omit({ facilityId: true }).extend({
  idleThresholdHours: z.coerce
    .number<string>()
    .pipe(createStationSchema.shape.idleThresholdHours.unwrap()),
});
type StationValues = z.output<typeof stationFormSchema>;

interface StationSheetProps {
  facility: Facility;
  /** Without it, the sheet adds stations and stays open after each. */
  station?: Station;
  onClose: () => void;
}

export function StationSheet({ facility, station, onClose }: StationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { api, adapters } = useAppServices();
  const completeSave = useAdminSave();
  const refetchAdminData = useAdminRefetch();
  const [addedNames, setAddedNames] = useState<string[]>([]);
  const form = useAppForm(stationFormSchema, {
    name: station?.name ?? '',
    kind: station?.kind ?? 'workshop',
    idleThresholdHours: String(station?.idleThresholdHours ?? DEFAULT_IDLE_THRESHOLD_HOURS),
  });
  const { field: kindField } = useController({ control: form.control, name: 'kind' });

  async function addStation(values: StationValues): Promise<void> {
    await api.stations.createStation({ facilityId: facility.id, ...values });
    void refetchAdminData();

    adapters.haptics.notifySuccess();
    setAddedNames([values.name, ...addedNames]);
    form.reset();
  }

  async function updateStation(original: Station, values: StationValues): Promise<void> {
    await completeSave(
      api.stations.updateStation(original.id, pickChangedFields<StationValues>(original, values)),
    );
    onClose();
  }

  const submission = useFormSubmission(
    form,
    (values) => (station ? updateStation(station, values) : addStation(values)),
    (error) => getDuplicateNameFailure(t, error),
  );

  return (
    <FormSheet
      title={t(station ? 'admin.station.edit' : 'admin.station.new')}
      submission={submission}
      submitLabel={t(station ? 'common.save' : 'common.add')}
      isDirty={form.formState.isDirty}
      hasDoneButton={addedNames.length > 0}
      onClose={onClose}
    >
      <AddedNames names={addedNames} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('admin.station.name')}
        placeholder={addedNames.length === 0 ? t('admin.station.placeholder') : undefined}
        characterLimit={MAX_NAME_LENGTH}
        autoFocus={!station}
        autoCorrect={false}
        returnKeyType="done"
      />
      <Field label={t('admin.station.kindLabel')}>
        <SegmentedControl
          options={STATION_KINDS.map((value) => ({
            value,
            label: t(`admin.station.kind.${value}`),
          }))}
          value={kindField.value}
          onChange={kindField.onChange}
        />
      </Field>
      <FormTextField
        control={form.control}
        name="idleThresholdHours"
        label={t('admin.station.idleThreshold')}
        hint={t('admin.station.idleThresholdHint')}
        keyboardType="number-pad"
        selectTextOnFocus
      />
      {station && (
        <DeleteButton
          label={t('admin.station.delete')}
          name={station.name}
          message={t('admin.station.deleteMessage')}
          onDelete={() => api.stations.deleteStation(station.id)}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
