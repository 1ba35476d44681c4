import type { ReactNode } from 'react';

import { Column, Row } from '@/components/ui/Stack';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface FieldPairProps {
  /** The second field's width as a multiple of the first's. */
  widthRatio?: number;
  children: [ReactNode, ReactNode];
}

/** Two fields side by side, or one above the other with large text. */
export function FieldPair({
  widthRatio = 1,
  children: [first, second],
}: FieldPairProps): ReactNode {
  const isLargeText = useIsLargeText();

  if (isLargeText) {
    return (
      <Column gap="md">
        {first}
        {second}
      </Column>
    );
  }

  return (
    <Row align="flex-start">
      <Column grow>{first}</Column>
      <Column style={{ flex: widthRatio }}>{second}</Column>
    </Row>
  );
}
