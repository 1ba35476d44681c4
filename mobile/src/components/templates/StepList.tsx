import { MAX_TEMPLATE_STEP_COUNT } from '@prepline/contract';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { SectionHeader } from '@/components/ui/Header';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { TemplateFormValues } from '@/lib/templateForm';

import { StepCard } from './StepCard';
import { StepSheet } from './StepSheet';

export function StepList({
  control,
}: {
  control: Control<TemplateFormValues, unknown, TemplateFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const { fields: steps, append, update, remove, swap } = useFieldArray({ control, name: 'steps' });
  const { isSubmitted } = useFormState({ control });
  // The index after the last step stands for a new one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const isFull = steps.length >= MAX_TEMPLATE_STEP_COUNT;

  return (
    <>
      <Column gap="xs">
        <SectionHeader title={t('templates.steps')} />
        <Text variant="caption" color="textSecondary">
          {t('templates.stepsHint')}
        </Text>
      </Column>

      {steps.length > 0 && (
        <View>
          {steps.map((step, index) => (
            <StepCard
              key={step.id}
              step={step}
              stepNumber={index + 1}
              isLast={index === steps.length - 1}
              onEdit={() => setEditedIndex(index)}
              onMove={(offset) => swap(index, index + offset)}
            />
          ))}
        </View>
      )}

      <Field
        hint={isFull ? t('templates.stepsFull', { count: MAX_TEMPLATE_STEP_COUNT }) : undefined}
        error={isSubmitted && steps.length === 0 ? t('templates.stepsRequired') : undefined}
      >
        <Button
          variant="secondary"
          isCompact
          icon="add"
          label={t('templates.addStep')}
          isDisabled={isFull}
          onPress={() => setEditedIndex(steps.length)}
        />
      </Field>

      {editedIndex !== null && (
        <StepSheet
          stepNumber={editedIndex + 1}
          step={steps[editedIndex]}
          onSave={(step) => (editedIndex < steps.length ? update(editedIndex, step) : append(step))}
          onRemove={() => remove(editedIndex)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
