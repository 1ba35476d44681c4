import { isFinishedStatus, type FlowStep } from '@prepline/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type Option } from '@/components/ui/OptionSheet';
import { SelectField } from '@/components/ui/SelectField';
import { NO_DEPENDENCY } from '@/lib/stepForm';

interface DependencySelectProps {
  steps: readonly FlowStep[];
  /** An order's ID, or `NO_DEPENDENCY`. */
  value: string;
  onChange: (dependsOnId: string) => void;
  error?: string;
}

function getStepTitle(step: FlowStep): string {
  return `${step.sequence}. ${step.station.name}`;
}

export function DependencySelect({
  steps,
  value,
  onChange,
  error,
}: DependencySelectProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const options: Option<string>[] = [
    {
      value: NO_DEPENDENCY,
      title: t('planning.order.noDependency'),
      subtitle: t('planning.order.noDependencyHint'),
    },
    ...steps
      .filter((step) => step.status !== 'cancelled')
      .map((step) => ({
        value: step.id,
        title: getStepTitle(step),
        subtitle: step.description,
        detail: t(`common.status.${step.status}`),
      })),
  ];
  const dependency = steps.find(({ id }) => id === value);
  const hint = dependency
    ? t(
        isFinishedStatus(dependency.status)
          ? 'planning.order.finishedHint'
          : 'planning.order.waitingHint',
        { station: dependency.station.name },
      )
    : t('planning.order.noDependencyHint');

  return (
    <>
      <SelectField
        label={t('planning.order.dependsOn')}
        value={options.find((option) => option.value === value)?.title}
        hint={hint}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('planning.order.dependsOn')}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
