import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { VinScanner } from '@/components/camera/VinScanner';
import { FieldPair } from '@/components/planning/FieldPair';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { FONTS, TYPOGRAPHY } from '@/constants/theme';
import { useKnownModels } from '@/hooks/useVehicles';
import { getVehicleName } from '@/lib/formatters';
import { suggestModels, type VehicleModel } from '@/lib/modelSuggestions';
import type { VehicleFactsFormValues } from '@/lib/vehicleForm';

const IDENTIFIER_INPUT = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
} as const;
const NAME_INPUT = { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' } as const;
const NEXT_KEY = { returnKeyType: 'next', submitBehavior: 'submit' } as const;
const USER_CHANGE = { shouldDirty: true, shouldValidate: true };

/** Registration number, VIN, make and model. Needs a `FormProvider` with these fields. */
export function VehicleFactsFields({ autoFocus }: { autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus, setValue } = useFormContext<VehicleFactsFormValues>();
  const [isScanning, setIsScanning] = useState(false);

  function handleScan(vin: string): void {
    setIsScanning(false);
    setValue('vin', vin, USER_CHANGE);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="regNo"
        label={t('vehicles.form.regNo')}
        autoFocus={autoFocus}
        style={styles.regNo}
        onSubmitEditing={() => setFocus('vin')}
        {...IDENTIFIER_INPUT}
        {...NEXT_KEY}
      />
      <FormTextField
        control={control}
        name="vin"
        label={t('vehicles.form.vin')}
        trailing={
          <IconButton
            variant="plain"
            icon="barcode"
            label={t('common.scanVin')}
            onPress={() => setIsScanning(true)}
          />
        }
        onSubmitEditing={() => setFocus('make')}
        {...IDENTIFIER_INPUT}
        {...NEXT_KEY}
      />
      <Column gap="xs">
        <FieldPair>
          <FormTextField
            control={control}
            name="make"
            label={t('vehicles.form.make')}
            onSubmitEditing={() => setFocus('model')}
            {...NAME_INPUT}
            {...NEXT_KEY}
          />
          <FormTextField
            control={control}
            name="model"
            label={t('vehicles.form.model')}
            returnKeyType="done"
            {...NAME_INPUT}
          />
        </FieldPair>
        <ModelSuggestions />
      </Column>
      {isScanning && <VinScanner onScan={handleScan} onClose={() => setIsScanning(false)} />}
    </>
  );
}

function ModelSuggestions(): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<VehicleFactsFormValues>();
  const [make, model] = useWatch({ control, name: ['make', 'model'] });
  const suggestions = suggestModels(useKnownModels(), { make, model });
  if (suggestions.length === 0) return null;

  function selectSuggestion(suggestion: VehicleModel): void {
    Keyboard.dismiss();
    setValue('make', suggestion.make, USER_CHANGE);
    setValue('model', suggestion.model, USER_CHANGE);
  }

  return (
    <ChipRow>
      {suggestions.map((suggestion) => {
        const name = getVehicleName(suggestion);

        return (
          <Chip
            key={`${suggestion.make}/${suggestion.model}`}
            label={name}
            accessibilityLabel={t('vehicles.form.suggestion', { name })}
            onPress={() => selectSuggestion(suggestion)}
          />
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  regNo: { fontFamily: FONTS.bold, fontSize: TYPOGRAPHY.section.fontSize, letterSpacing: 1 },
});
