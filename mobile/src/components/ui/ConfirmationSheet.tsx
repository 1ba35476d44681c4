import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Confirmation } from '@/stores/overlayStore';

import { Button } from './Button';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

export function ConfirmationSheet({ confirmation }: { confirmation: Confirmation }): ReactNode {
  const { t } = useTranslation();
  const { title, message, confirmLabel, cancelLabel, isDestructive, settle } = confirmation;

  useEffect(() => Keyboard.dismiss(), []);

  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => settle(true)}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={() => settle(false)}
      />
    </>
  );

  return (
    <SheetFrame title={title} onClose={() => settle(false)} footer={buttons}>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
    </SheetFrame>
  );
}
