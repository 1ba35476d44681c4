import type { Preparation, Vehicle } from '@prepline/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { TouchableCard } from '@/components/ui/Card';
import { MetaItem } from '@/components/ui/MetaItem';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Plate } from '@/components/vehicles/Plate';
import { SPACING } from '@/constants/theme';
import { useDescriptionContext } from '@/hooks/useDescriptionContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { describePreparation } from '@/lib/boardEntry';
import { getVehicleName } from '@/lib/formatters';

interface VehicleCardFrameProps {
  vehicle: Vehicle;
  preparation: Preparation;
  /** What `children` show, for screen readers. */
  summary: readonly string[];
  children: ReactNode;
}

/** A card that names a vehicle and opens it. */
export function VehicleCardFrame({
  vehicle,
  preparation,
  summary,
  children,
}: VehicleCardFrameProps): ReactNode {
  const badge = describePreparation(useDescriptionContext(), preparation);
  const name = getVehicleName(vehicle);
  const label = [vehicle.regNo, name, badge.label, ...summary, vehicle.locationText]
    .filter(Boolean)
    .join(', ');

  return (
    <TouchableCard
      aria-label={label}
      onPress={() => router.navigate(`/vehicles/${vehicle.id}`)}
      style={styles.card}
    >
      <Row wrap justify="space-between">
        <Row grow style={styles.identity}>
          <Plate regNo={vehicle.regNo} />
          <Text variant="bodyMedium" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
        </Row>
        <Badge {...badge} />
      </Row>
      {children}
    </TouchableCard>
  );
}

/** A line of text with the vehicle's location at its trailing edge, or below it with large text. */
export function LocationLine({
  vehicle,
  children,
}: {
  vehicle: Vehicle;
  children: ReactNode;
}): ReactNode {
  const isLargeText = useIsLargeText();
  const location = vehicle.locationText !== '' && (
    <MetaItem icon="locationOutline" text={vehicle.locationText} />
  );

  if (isLargeText) {
    return (
      <>
        <Text variant="small">{children}</Text>
        {location}
      </>
    );
  }

  return (
    <Row align="flex-start">
      <Text variant="small" numberOfLines={3} style={styles.name}>
        {children}
      </Text>
      {location && <Row style={styles.location}>{location}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginBottom: SPACING.md },
  identity: { minWidth: 190 },
  name: { flex: 1, minWidth: 0 },
  location: { maxWidth: '38%', paddingTop: 1 },
});
