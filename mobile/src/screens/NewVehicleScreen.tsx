import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormPlaceholder, UnloadedForm } from '@/components/planning/FormPlaceholder';
import { SetupPrompt } from '@/components/planning/SetupPrompt';
import { NewVehicleForm } from '@/components/vehicles/NewVehicleForm';
import { useFacilities } from '@/hooks/useFacilities';
import { usePreferences } from '@/hooks/usePreferences';

export function NewVehicleScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useFacilities();
  const hasPreferences = usePreferences((preferences) => preferences.isRestored);
  const title = t('planning.newVehicle.title');

  if (!query.data || !hasPreferences) return <UnloadedForm title={title} query={query} />;
  if (query.data.length > 0) return <NewVehicleForm facilities={query.data} />;

  return (
    <FormPlaceholder title={title}>
      <SetupPrompt />
    </FormPlaceholder>
  );
}
