import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

const FIGURES = ['leadTime', 'finished', 'onTime', 'queueShare'] as const;

/** A link to a sheet that says what each figure of the period means. */
export function FigureDefinitions({ periodDays }: { periodDays: number }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('insights.definitions.title');

  return (
    <>
      <Button variant="link" icon="infoOutline" label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          {FIGURES.map((figure) => (
            <Column key={figure} gap="xs">
              <Text role="heading" variant="bodyStrong">
                {t(`insights.${figure}`)}
              </Text>
              <Text variant="small" color="textSecondary">
                {t(`insights.definitions.${figure}`, { periodDays })}
              </Text>
            </Column>
          ))}
        </BottomSheet>
      )}
    </>
  );
}
