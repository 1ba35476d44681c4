import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '@/lib/formatters';

import { useAppServices } from './useAppServices';
import { useNow } from './useNow';

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const { adapters } = useAppServices();
  const now = useNow();

  return useMemo(() => createFormatters(t, now, adapters.uses24HourClock()), [t, now, adapters]);
}
