import type { BoardEntry } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTile, StatTileRow } from '@/components/ui/StatTile';
import { formatLeadTime } from '@/lib/leadTime';

interface BoardTilesProps {
  /** Undefined while unknown. */
  entries: readonly BoardEntry[] | undefined;
  leadTimeHours: number | null;
}

export function BoardTiles({ entries, leadTimeHours }: BoardTilesProps): ReactNode {
  const { t } = useTranslation();
  const noFigure = t('insights.noFigure');
  const attentionCount = entries?.filter((entry) => entry.attentionReasons.length > 0).length;

  return (
    <StatTileRow>
      <StatTile
        icon="vehicle"
        label={t('vehicles.inPreparation')}
        value={String(entries?.length ?? noFigure)}
      />
      <StatTile
        icon="error"
        label={t('vehicles.needAttention')}
        value={String(attentionCount ?? noFigure)}
      />
      <StatTile
        icon="speed"
        label={t('vehicles.timeToReady')}
        value={leadTimeHours === null ? noFigure : formatLeadTime(t, leadTimeHours, 'short')}
      />
    </StatTileRow>
  );
}
