import { MAX_NAME_LENGTH } from '@prepline/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VinScanner } from '@/components/camera/VinScanner';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useIsNarrow } from '@/hooks/useIsNarrow';

interface VehicleSearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

/** Takes part of a registration number or VIN, typed or scanned. */
export function VehicleSearchField({ label, value, onChange }: VehicleSearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const [isScanning, setIsScanning] = useState(false);

  function handleScan(vin: string): void {
    setIsScanning(false);
    onChange(vin);
  }

  return (
    <>
      <TextField
        label={label}
        isLabelHidden
        placeholder={isNarrow ? t('common.searchShort') : label}
        icon="search"
        value={value}
        onChangeText={onChange}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        trailing={
          value === '' ? (
            <IconButton
              variant="plain"
              icon="barcode"
              label={t('common.scanVin')}
              onPress={() => setIsScanning(true)}
            />
          ) : (
            <IconButton
              variant="plain"
              icon="clear"
              label={t('common.clearSearch')}
              onPress={() => onChange('')}
            />
          )
        }
      />
      {isScanning && <VinScanner onScan={handleScan} onClose={() => setIsScanning(false)} />}
    </>
  );
}
