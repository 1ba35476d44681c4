import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordPlaceholder } from '@/components/admin/RecordPlaceholder';
import { hasStations, SetupPrompt } from '@/components/planning/SetupPrompt';
import { TemplateForm } from '@/components/templates/TemplateForm';
import { ScreenHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useFacilities } from '@/hooks/useFacilities';

export function NewTemplateScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useFacilities();

  if (!query.data) return <RecordPlaceholder title={t('templates.new')} query={query} />;
  if (hasStations(query.data)) return <TemplateForm />;

  return (
    <Screen header={<ScreenHeader isForm title={t('templates.new')} />}>
      <SetupPrompt />
    </Screen>
  );
}
