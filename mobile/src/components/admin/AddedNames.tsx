import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

/** Lists what an open sheet has added so far, since the sheet covers the list itself. */
export function AddedNames({ names }: { names: string[] }): ReactNode {
  const { t } = useTranslation();
  if (names.length === 0) return null;

  return (
    <Row wrap accessible aria-live="polite">
      <Text variant="label" color="textSecondary">
        {t('admin.added')}
      </Text>
      {names.map((name) => (
        <Badge key={name} tone="success" icon="check" label={name} />
      ))}
    </Row>
  );
}
