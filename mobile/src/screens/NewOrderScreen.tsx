import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormPlaceholder, UnloadedForm } from '@/components/planning/FormPlaceholder';
import { NewOrderForm } from '@/components/planning/NewOrderForm';
import { SetupPrompt } from '@/components/planning/SetupPrompt';
import { useFacilities } from '@/hooks/useFacilities';
import { hasStations } from '@/lib/setupSteps';

export function NewOrderScreen(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId = '' } = useLocalSearchParams<{ vehicleId?: string }>();
  const query = useFacilities();
  const title = t('planning.newOrder.title');

  if (!query.data) return <UnloadedForm title={title} query={query} />;
  if (hasStations(query.data)) return <NewOrderForm vehicleId={vehicleId} />;

  return (
    <FormPlaceholder title={title}>
      <SetupPrompt />
    </FormPlaceholder>
  );
}
