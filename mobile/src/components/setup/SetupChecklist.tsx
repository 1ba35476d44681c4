import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useSetupSteps } from '@/hooks/useSetupSteps';
import { useTheme } from '@/hooks/useTheme';
import type { SetupStep } from '@/lib/setupSteps';

/** For coordinators only. Renders nothing once set-up is complete. */
export function SetupChecklist(): ReactNode {
  const { t } = useTranslation();
  const steps = useSetupSteps();
  const completeCount = steps.filter((step) => step.isComplete).length;

  if (completeCount === steps.length) return null;

  return (
    <Card style={styles.card}>
      <Row justify="space-between" style={styles.header}>
        <Text role="heading" variant="bodyStrong">
          {t('setup.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('setup.progress', { completeCount, stepCount: steps.length })}
        </Text>
      </Row>
      {steps.map((step) => (
        <SetupStepRow key={step.name} step={step} />
      ))}
    </Card>
  );
}

function SetupStepRow({ step }: { step: SetupStep }): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const label = t(`setup.steps.${step.name}`);

  if (step.isComplete) {
    return (
      <View accessible aria-label={t('setup.completeStep', { step: label })} style={styles.row}>
        <Icon name="selected" size={24} color={tones.success.text} />
        <Text color="textSecondary">{label}</Text>
      </View>
    );
  }

  return (
    <Touchable aria-label={label} onPress={() => router.navigate(step.href)} style={styles.row}>
      <Icon name="unselected" size={24} />
      <Text style={styles.label}>{label}</Text>
      <Icon name="forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.sm },
  header: { marginBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: TOUCH_TARGET },
  label: { flex: 1 },
});
