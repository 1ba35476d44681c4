import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordPlaceholder } from '@/components/admin/RecordPlaceholder';
import { TemplateForm } from '@/components/templates/TemplateForm';
import { useFacilities } from '@/hooks/useFacilities';
import { useTemplates } from '@/hooks/useTemplates';

export function TemplateScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const templateQuery = useTemplates();
  const facilityQuery = useFacilities();
  const template = templateQuery.data?.find((candidate) => candidate.id === id);

  if (!template) return <RecordPlaceholder title={t('templates.edit')} query={templateQuery} />;
  if (!facilityQuery.data)
    return <RecordPlaceholder title={t('templates.edit')} query={facilityQuery} />;
  return <TemplateForm key={template.id} template={template} />;
}
