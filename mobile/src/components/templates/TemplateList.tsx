import { DEFAULT_BOOKING_MINUTES, type FlowTemplate } from '@prepline/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/admin/SummaryCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useTemplates } from '@/hooks/useTemplates';
import { joinParts } from '@/lib/formatters';

export function TemplateList({ onAdd }: { onAdd: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <QueryContent query={useTemplates()}>
      {(templates) =>
        templates.length > 0 ? (
          templates.map((template) => <TemplateCard key={template.id} template={template} />)
        ) : (
          <EmptyState
            icon="template"
            title={t('templates.emptyTitle')}
            message={t('templates.emptyMessage')}
            action={{ label: t('templates.add'), icon: 'add', onPress: onAdd }}
          />
        )
      }
    </QueryContent>
  );
}

function TemplateCard({ template: { id, name, steps } }: { template: FlowTemplate }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const totalMinutes = steps.reduce(
    (sum, step) => sum + (step.expectedMinutes ?? DEFAULT_BOOKING_MINUTES),
    0,
  );
  const summary = joinParts(
    t('templates.stepCount', { count: steps.length }),
    formatDuration(totalMinutes),
  );

  return (
    <SummaryCard
      icon="template"
      title={name}
      summary={summary}
      onPress={() => router.navigate(`/templates/${id}`)}
    >
      <Text variant="caption" color="textSecondary" numberOfLines={3}>
        {steps.map((step) => step.stationName).join(' › ')}
      </Text>
    </SummaryCard>
  );
}
