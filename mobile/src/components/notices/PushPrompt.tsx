import { NOTICE_KINDS, READY_LEAD_MINUTES } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { STATUS_APPEARANCE } from '@/constants/appearance';

interface PushPromptProps {
  onAllow: () => void;
  onClose: () => void;
}

/** Gives the reason for the system's permission prompt, which iOS shows only once. */
export function PushPrompt({ onAllow, onClose }: PushPromptProps): ReactNode {
  const { t } = useTranslation();

  const buttons = (
    <>
      <Button label={t('notices.prompt.allow')} icon="notifications" onPress={onAllow} />
      <Button label={t('notices.prompt.decline')} variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <BottomSheet title={t('notices.prompt.title')} footer={buttons} onClose={onClose}>
      <Text color="textSecondary">{t('notices.prompt.message')}</Text>
      <ListCard>
        {NOTICE_KINDS.map((kind) => (
          <ListRow
            key={kind}
            leading={<IconCircle {...STATUS_APPEARANCE[kind]} />}
            title={t(`notices.prompt.${kind}`)}
            subtitle={t(`notices.prompt.${kind}Hint`, { minutes: READY_LEAD_MINUTES })}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
