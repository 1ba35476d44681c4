import type { FlowTemplate } from '@prepline/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateCards } from '@/components/planning/TemplateCards';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { QueryContent } from '@/components/ui/QueryContent';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useAppServices } from '@/hooks/useAppServices';
import { useFeedback } from '@/hooks/useFeedback';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useTemplates } from '@/hooks/useTemplates';
import { useVehicleRefresh } from '@/hooks/useVehicles';

export function ApplyTemplateSheet({
  vehicleId,
  onClose,
}: {
  vehicleId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { api } = useAppServices();
  const { showSuccess } = useFeedback();
  const getKey = useIdempotencyKey();
  const refreshVehicles = useVehicleRefresh();
  const query = useTemplates();
  const [templateId, setTemplateId] = useState<string | null>(null);
  const template = query.data?.find(({ id }) => id === templateId) ?? query.data?.[0];

  const apply = useMutation({
    mutationFn: ({ id }: FlowTemplate) =>
      api.vehicles.applyTemplate(vehicleId, { templateId: id }, getKey(id)),
    onSuccess(_vehicle, { steps }) {
      refreshVehicles();
      showSuccess(t('vehicles.template.saved', { count: steps.length }));
      onClose();
    },
  });

  const footer = template && (
    <>
      <ErrorBanner error={apply.error} />
      <Button
        label={t('vehicles.template.save', { count: template.steps.length })}
        isBusy={apply.isPending}
        onPress={() => apply.mutate(template)}
      />
    </>
  );

  const emptyState = (
    <EmptyState
      isCompact
      icon="template"
      title={t('vehicles.template.emptyTitle')}
      message={t('vehicles.template.emptyMessage')}
      action={{
        label: t('vehicles.template.emptyAction'),
        icon: 'add',
        onPress: () => router.navigate('/templates/new'),
      }}
    />
  );

  return (
    <BottomSheet
      title={t('vehicles.template.title')}
      subtitle={t('vehicles.template.hint')}
      onClose={onClose}
      footer={footer}
    >
      <QueryContent query={query} isCompact skeleton={<SkeletonList cardCount={2} lineCount={2} />}>
        {(templates) =>
          template ? (
            <TemplateCards templates={templates} value={template.id} onChange={setTemplateId} />
          ) : (
            emptyState
          )
        }
      </QueryContent>
    </BottomSheet>
  );
}
