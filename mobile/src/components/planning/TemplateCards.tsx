import type { FlowTemplate } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';

interface TemplateCardsProps {
  templates: readonly FlowTemplate[];
  value: string | null | undefined;
  onChange: (templateId: string | null) => void;
  /** Adds a card for choosing no template. */
  isOptional?: boolean;
}

export function TemplateCards({
  templates,
  value,
  onChange,
  isOptional,
}: TemplateCardsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Column role="radiogroup" gap="sm">
      {templates.map(({ id, name, steps }) => (
        <ChoiceCard
          key={id}
          title={name}
          description={steps.map((step) => step.stationName).join(' › ')}
          isSelected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
      {isOptional && (
        <ChoiceCard
          title={t('planning.templates.none')}
          description={t(
            templates.length > 0 ? 'planning.templates.noneHint' : 'planning.templates.emptyHint',
          )}
          isSelected={!templates.some(({ id }) => id === value)}
          onPress={() => onChange(null)}
        />
      )}
    </Column>
  );
}

interface ChoiceCardProps {
  title: string;
  description: string;
  isSelected: boolean;
  onPress: () => void;
}

function ChoiceCard({ title, description, isSelected, onPress }: ChoiceCardProps): ReactNode {
  const { colors } = useTheme();

  return (
    <TouchableCard
      role="radio"
      aria-label={`${title}, ${description}`}
      aria-checked={isSelected}
      isHighlighted={isSelected}
      onPress={onPress}
    >
      <Row gap="md">
        <Column grow>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {description}
          </Text>
        </Column>
        <Icon
          name={isSelected ? 'selected' : 'unselected'}
          size={24}
          color={isSelected ? colors.link : undefined}
        />
      </Row>
    </TouchableCard>
  );
}
