import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

interface FlashButtonProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function FlashButton({ isOn, onChange }: FlashButtonProps): ReactNode {
  const { t } = useTranslation();

  return (
    <IconButton
      icon={isOn ? 'flashOn' : 'flashOff'}
      variant={isOn ? 'primary' : 'secondary'}
      label={t(isOn ? 'photos.camera.flashOff' : 'photos.camera.flashOn')}
      onPress={() => onChange(!isOn)}
    />
  );
}
