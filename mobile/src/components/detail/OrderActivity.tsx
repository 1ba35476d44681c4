import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteList } from '@/components/notes/NoteList';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { Timeline } from '@/components/timeline/Timeline';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { DisplayedDetail } from '@/lib/displayedTypes';

type Section = 'notes' | 'photos' | 'timeline';

function appendCount(label: string, count: number): string {
  return count > 0 ? `${label} ${count}` : label;
}

export function OrderActivity({ detail }: { detail: DisplayedDetail }): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<Section>('notes');

  return (
    <>
      <SegmentedControl
        options={[
          { value: 'notes', label: appendCount(t('detail.notes'), detail.notes.length) },
          { value: 'photos', label: appendCount(t('detail.photos'), detail.photos.length) },
          { value: 'timeline', label: t('detail.timeline') },
        ]}
        value={section}
        onChange={setSection}
      />
      {section === 'notes' && <NoteList detail={detail} />}
      {section === 'photos' && (
        <PhotoGallery photos={detail.photos} source={{ orderId: detail.order.id }} />
      )}
      {section === 'timeline' && <Timeline events={detail.timeline} notes={detail.notes} />}
    </>
  );
}
