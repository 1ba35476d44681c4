import type { Vehicle } from '@prepline/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MAIN_ACTION_HEIGHT, SPACING } from '@/constants/theme';
import { getVehicleName, joinParts } from '@/lib/formatters';

import { Plate } from './Plate';

interface VehicleSummaryProps {
  vehicle: Vehicle;
  /** Precedes the location. */
  note?: string | null;
}

/** A row that identifies a vehicle in a form or a picker. */
export function VehicleSummary({ vehicle, note }: VehicleSummaryProps): ReactNode {
  const name = getVehicleName(vehicle);
  const caption = joinParts(note, vehicle.locationText);

  return (
    <Row gap="md" style={styles.row}>
      <Row style={styles.plate}>
        <Plate regNo={vehicle.regNo} />
      </Row>
      <Column grow>
        {name !== '' && (
          <Text variant="bodyMedium" numberOfLines={1}>
            {name}
          </Text>
        )}
        {caption !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {caption}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligns the names of a list whatever the plates' widths.
  plate: { minWidth: 92 },

  row: { minHeight: MAIN_ACTION_HEIGHT, paddingVertical: SPACING.sm },
});
