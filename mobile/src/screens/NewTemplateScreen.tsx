import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormPlaceholder, UnloadedForm } from '@/components/planning/FormPlaceholder';
import { SetupPrompt } from '@/components/planning/SetupPrompt';
import { TemplateForm } from '@/components/templates/TemplateForm';
import { useFacilities } from '@/hooks/useFacilities';
import { hasStations } from '@/lib/setupSteps';

export function NewTemplateScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useFacilities();

  if (!query.data) return <UnloadedForm title={t('templates.new')} query={query} />;
  if (hasStations(query.data)) return <TemplateForm />;

  return (
    <FormPlaceholder title={t('templates.new')}>
      <SetupPrompt />
    </FormPlaceholder>
  );
}
