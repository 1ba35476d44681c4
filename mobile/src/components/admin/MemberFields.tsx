import { MAX_NAME_LENGTH, ROLES, type Facility, type InviteMemberInput } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { SectionHeader } from '@/components/ui/Header';
import { OptionRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { QueryContent } from '@/components/ui/QueryContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFacilities } from '@/hooks/useFacilities';

interface MemberFieldsProps {
  form: UseFormReturn<InviteMemberInput, unknown, InviteMemberInput>;
  isEmailEditable: boolean;
}

export function MemberFields({ form, isEmailEditable }: MemberFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const role = useController({ control, name: 'role' });
  const stationIds = useController({ control, name: 'stationIds' });

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('admin.member.name')}
        characterLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType={isEmailEditable ? 'next' : 'done'}
        onSubmitEditing={isEmailEditable ? () => form.setFocus('email') : undefined}
      />
      {isEmailEditable && (
        <FormTextField
          control={control}
          name="email"
          label={t('admin.member.email')}
          hint={t('admin.member.emailHint')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
      <Field label={t('admin.member.role')} hint={t(`admin.member.roleHint.${role.field.value}`)}>
        <SegmentedControl
          options={ROLES.map((value) => ({ value, label: t(`common.role.${value}`) }))}
          value={role.field.value}
          onChange={role.field.onChange}
        />
      </Field>

      <Column gap="xs">
        <SectionHeader title={t('admin.member.stations')} />
        <Text variant="caption" color="textSecondary">
          {t(`admin.member.stationsHint.${role.field.value}`)}
        </Text>
      </Column>
      <QueryContent query={useFacilities()}>
        {(facilities) => (
          <StationPicker
            facilities={facilities}
            value={stationIds.field.value}
            onChange={stationIds.field.onChange}
          />
        )}
      </QueryContent>
    </>
  );
}

interface StationPickerProps {
  facilities: Facility[];
  value: string[];
  onChange: (stationIds: string[]) => void;
}

function StationPicker({ facilities, value, onChange }: StationPickerProps): ReactNode {
  const { t } = useTranslation();
  const stations = facilities.flatMap((facility) => facility.stations);

  // Built from the current stations, so that one deleted meanwhile drops out of the selection.
  function toggleStation(stationId: string): void {
    const isSelected = (id: string): boolean =>
      id === stationId ? !value.includes(id) : value.includes(id);
    onChange(stations.map(({ id }) => id).filter(isSelected));
  }

  if (stations.length === 0)
    return <Banner tone="neutral" icon="info" message={t('admin.member.noStationsYet')} />;

  return facilities
    .filter((facility) => facility.stations.length > 0)
    .map((facility) => (
      <ListSection key={facility.id} title={facility.name}>
        {facility.stations.map(({ id, name }) => (
          <OptionRow
            key={id}
            role="checkbox"
            title={name}
            isSelected={value.includes(id)}
            onPress={() => toggleStation(id)}
          />
        ))}
      </ListSection>
    ));
}
