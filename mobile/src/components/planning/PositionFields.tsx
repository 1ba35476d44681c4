import type { FlowStep } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { getNextPosition } from '@/lib/flowPlanning';
import { NO_DEPENDENCY, type NewOrderFormInput } from '@/lib/stepForm';

import { DependencySelect } from './DependencySelect';
import { FieldPair } from './FieldPair';

/** A new order's sequence and dependency, which follow the last of `steps` until the user changes them. */
export function PositionFields({ steps }: { steps: readonly FlowStep[] }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<NewOrderFormInput>();
  const sequence = useController({ control, name: 'sequence' });
  const dependency = useController({ control, name: 'dependsOnId' });
  const nextPosition = getNextPosition(steps);

  return (
    <FieldPair widthRatio={2.2}>
      <TextField
        label={t('planning.order.sequence')}
        keyboardType="number-pad"
        selectTextOnFocus
        value={sequence.field.value ?? String(nextPosition.sequence)}
        error={sequence.fieldState.error?.message}
        onChangeText={sequence.field.onChange}
      />
      <DependencySelect
        steps={steps}
        value={dependency.field.value ?? nextPosition.dependsOnId ?? NO_DEPENDENCY}
        onChange={dependency.field.onChange}
      />
    </FieldPair>
  );
}
