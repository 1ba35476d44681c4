import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAppServices } from '@/hooks/useAppServices';

interface PickerHeadingProps {
  title: string;
  linkLabel: string;
  mode: 'date' | 'time';
  value: Date;
  onPick: (value: Date) => void;
  /** Controls between the title and the link. */
  children?: ReactNode;
}

/** A heading with a link that opens the platform's date or time picker. */
export function PickerHeading({
  title,
  linkLabel,
  mode,
  value,
  onPick,
  children,
}: PickerHeadingProps): ReactNode {
  const { DatePicker } = useAppServices().adapters;
  const [isPicking, setIsPicking] = useState(false);

  function confirmValue(pickedValue: Date): void {
    setIsPicking(false);
    onPick(pickedValue);
  }

  return (
    <Row justify="space-between" wrap gap="none">
      <Row gap="xs">
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {children}
      </Row>
      <Button variant="link" label={linkLabel} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <DatePicker
          mode={mode}
          value={value}
          onConfirm={confirmValue}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}
