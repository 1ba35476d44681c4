import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/hooks/useSyncStatus';

import { Banner } from './Banner';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** For a section of a screen or a sheet. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or the skeleton or error that stands in for it. */
export function QueryContent<Data>({
  query,
  skeleton,
  isCompact,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return (
      <>
        <StaleDataBanner query={query} />
        {children(query.data)}
      </>
    );
  }

  if (query.error)
    return <ErrorState error={query.error} onRetry={() => query.refetch()} isCompact={isCompact} />;
  return skeleton ?? <SkeletonList lineCount={2} />;
}

/** Says that the data on screen may be outdated. Renders nothing while it is current. */
export function StaleDataBanner({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (isOffline)
    return <Banner tone="warning" icon="offline" message={t('common.staleData.offline')} />;
  if (!query.error) return null;

  const retryAction = { label: t('common.tryAgain'), onPress: () => void query.refetch() };
  return (
    <Banner
      tone="warning"
      icon="warning"
      message={t('common.staleData.failed')}
      action={retryAction}
    />
  );
}
