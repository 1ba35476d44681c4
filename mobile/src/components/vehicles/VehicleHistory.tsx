import type { VehicleDetail } from '@prepline/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PreparationFlows } from '@/components/flow/PreparationFlows';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { Timeline } from '@/components/timeline/Timeline';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDisplayedPhotos } from '@/hooks/useOutbox';

type Section = 'flow' | 'photos' | 'timeline';

interface VehicleHistoryProps {
  detail: VehicleDetail;
  /** Omitted for a user who may not add work. */
  onAddTemplate?: () => void;
}

export function VehicleHistory({ detail, onAddTemplate }: VehicleHistoryProps): ReactNode {
  const { t } = useTranslation();
  const { vehicle, flow, preparations, timeline } = detail;
  const photos = useDisplayedPhotos(vehicle.id, detail.photos);
  const [section, setSection] = useState<Section>('flow');

  const options = [
    { value: 'flow', label: t('vehicles.detail.flow') },
    {
      value: 'photos',
      label: t(photos.length > 0 ? 'vehicles.detail.photosWithCount' : 'vehicles.detail.photos', {
        count: photos.length,
      }),
    },
    { value: 'timeline', label: t('vehicles.detail.timeline') },
  ] as const;

  return (
    <>
      <SegmentedControl options={options} value={section} onChange={setSection} />
      {section === 'flow' && flow.length > 0 && (
        <PreparationFlows flow={flow} preparations={preparations} />
      )}
      {section === 'flow' && flow.length === 0 && (
        <EmptyState
          isCompact
          icon="flow"
          title={t('vehicles.noSteps')}
          message={t('vehicles.detail.noStepsMessage')}
          action={
            onAddTemplate && {
              label: t('vehicles.template.title'),
              icon: 'templateOutline',
              variant: 'secondary',
              onPress: onAddTemplate,
            }
          }
        />
      )}
      {section === 'photos' && <PhotoGallery photos={photos} source={{ vehicleId: vehicle.id }} />}
      {section === 'timeline' && <Timeline events={timeline} flow={flow} />}
    </>
  );
}
