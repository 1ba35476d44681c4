import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const labelOptions = { label: label.toLowerCase() };

  return (
    <Row justify="space-between" wrap>
      <Text variant="bodyStrong">{label}</Text>
      <Row gap="xs" style={styles.controls}>
        <IconButton
          icon="subtract"
          label={t('common.decrease', labelOptions)}
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="bodyStrong" align="center" aria-live="polite" style={styles.value}>
          {valueText}
        </Text>
        <IconButton
          icon="add"
          label={t('common.increase', labelOptions)}
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { flexShrink: 1 },
  value: { minWidth: 92 },
});
