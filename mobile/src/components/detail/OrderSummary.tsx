import { getWorkedSeconds } from '@prepline/contract';
import { isSameDay } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeliveryItem, DueDateItem } from '@/components/orders/OrderFacts';
import { StatusBadge } from '@/components/orders/StatusBadge';
import { Card, Divider } from '@/components/ui/Card';
import { MetaItem, MetaRow } from '@/components/ui/MetaItem';
import { Column, Row } from '@/components/ui/Stack';
import { StatTile, StatTileRow } from '@/components/ui/StatTile';
import { LIMITED_FONT_SCALE, Text } from '@/components/ui/Text';
import { Plate } from '@/components/vehicles/Plate';
import { STATION_ICONS } from '@/constants/appearance';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useNow } from '@/hooks/useNow';
import type { DisplayedOrder } from '@/lib/displayedTypes';
import { getVehicleName, joinParts } from '@/lib/formatters';
import { describePause } from '@/lib/orderText';

const MAX_HEADLINE_LENGTH = 100;

export function OrderSummary({ order }: { order: DisplayedOrder }): ReactNode {
  const { t } = useTranslation();
  const { vehicle, station } = order;
  const vehicleName = getVehicleName(vehicle);
  const pauseText = describePause(t, order);

  return (
    <Card>
      <Row justify="space-between" wrap>
        <Plate regNo={vehicle.regNo} size="large" />
        <Row role="status" accessible>
          <DeliveryItem order={order} />
          <StatusBadge status={order.status} />
        </Row>
      </Row>
      <Column>
        {vehicleName !== '' && <Text variant="section">{vehicleName}</Text>}
        {vehicle.vin && (
          <Text
            variant="caption"
            color="textSecondary"
            selectable
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {t('detail.vin', { vin: vehicle.vin })}
          </Text>
        )}
      </Column>

      <Divider />
      <Column gap="xs">
        <Text variant={order.description.length > MAX_HEADLINE_LENGTH ? 'body' : 'bodyStrong'}>
          {order.description}
        </Text>
        <MetaRow>
          <MetaItem
            icon={STATION_ICONS[station.kind]}
            text={joinParts(station.name, station.facilityName)}
            lineCount={4}
          />
          <DueDateItem order={order} />
          {pauseText && <MetaItem icon="pause" tone="warning" text={pauseText} />}
        </MetaRow>
      </Column>
    </Card>
  );
}

export function OrderTiles({ order }: { order: DisplayedOrder }): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatDay, formatDuration } = useFormatters();
  const now = useNow();
  const workedMinutes = Math.floor(getWorkedSeconds(order, now) / 60);
  const isNarrow = useIsNarrow();
  const { bookedStart, bookedMinutes } = order;

  return (
    <StatTileRow>
      <StatTile
        icon="location"
        value={order.vehicle.locationText || t('detail.noLocation')}
        label={t('detail.location')}
      />
      {bookedStart !== null && bookedMinutes !== null ? (
        <StatTile
          icon="calendar"
          value={formatTime(bookedStart)}
          label={[
            formatDay(bookedStart),
            t('common.time.minutes', { minutes: bookedMinutes }),
          ].join(!isNarrow && isSameDay(bookedStart, now) ? ' · ' : '\n')}
        />
      ) : (
        <StatTile icon="calendar" value={t('detail.notBooked')} label={t('detail.booking')} />
      )}
      <StatTile
        icon="stopwatch"
        value={order.startedAt === null ? t('detail.notStarted') : formatDuration(workedMinutes)}
        label={t('detail.worked')}
      />
    </StatTileRow>
  );
}
