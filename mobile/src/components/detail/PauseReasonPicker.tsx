import { PAUSE_REASONS, type PauseReason } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Stack';
import { LIMITED_FONT_SCALE, Text } from '@/components/ui/Text';
import { useAppServices } from '@/hooks/useAppServices';
import { useFeedback } from '@/hooks/useFeedback';
import type { DisplayedOrder } from '@/lib/displayedTypes';

export function PauseReasonPicker({ order }: { order: DisplayedOrder }): ReactNode {
  const { t } = useTranslation();
  const { orderCommands, adapters } = useAppServices();
  const { showError } = useFeedback();

  function toggleReason(reason: PauseReason): void {
    adapters.haptics.notifySelection();
    orderCommands
      .setPauseReason(order, reason === order.pauseReason ? null : reason)
      .catch(showError);
  }

  return (
    <Column>
      <Text variant="label" color="textSecondary" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {t('detail.pauseReason')}
      </Text>
      <ChipRow>
        {PAUSE_REASONS.map((reason) => (
          <Chip
            key={reason}
            kind="radio"
            label={t(`common.pauseReason.${reason}`)}
            isSelected={reason === order.pauseReason}
            onPress={() => toggleReason(reason)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
