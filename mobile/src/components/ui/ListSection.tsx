import type { ReactNode } from 'react';

import { ListCard } from './Card';
import { SectionHeader } from './Header';
import { Column } from './Stack';

interface ListSectionProps {
  title: string;
  children: ReactNode;
}

/** A card of rows under a small label. */
export function ListSection({ title, children }: ListSectionProps): ReactNode {
  return (
    <Column gap="sm">
      <SectionHeader isSmall title={title} />
      <ListCard>{children}</ListCard>
    </Column>
  );
}
