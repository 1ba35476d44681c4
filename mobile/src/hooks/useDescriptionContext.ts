import { useTranslation } from 'react-i18next';

import type { DescriptionContext } from '@/lib/boardEntry';

import { useFormatters } from './useFormatters';
import { useNow } from './useNow';

export function useDescriptionContext(): DescriptionContext {
  const { t } = useTranslation();

  return { t, formatters: useFormatters(), now: useNow() };
}
