import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { ScreenHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { RequestError } from '@/lib/requestError';

const NOT_FOUND_ERROR = new RequestError('not_found', "No record in the list has the route's id");

interface RecordPlaceholderProps {
  title: string;
  /** The list that lacks the record: it is loading, has failed, or no longer holds it. */
  query: UseQueryResult;
}

export function RecordPlaceholder({ title, query }: RecordPlaceholderProps): ReactNode {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {query.isFetching ? (
        <SkeletonList cardCount={3} />
      ) : (
        <ErrorState error={query.error ?? NOT_FOUND_ERROR} onRetry={() => query.refetch()} />
      )}
    </Screen>
  );
}
