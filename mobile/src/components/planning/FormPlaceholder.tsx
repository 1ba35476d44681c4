import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { ScreenHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';

/** A form's screen with something else in place of its fields. */
export function FormPlaceholder({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return <Screen header={<ScreenHeader title={title} isForm />}>{children}</Screen>;
}

interface UnloadedFormProps {
  title: string;
  query: { error: unknown; refetch(): Promise<unknown> };
}

/** A form whose data is still loading or could not be loaded. */
export function UnloadedForm({ title, query }: UnloadedFormProps): ReactNode {
  return (
    <FormPlaceholder title={title}>
      {query.error ? (
        <ErrorState error={query.error} onRetry={() => query.refetch()} />
      ) : (
        <SkeletonList lineCount={1} cardCount={5} />
      )}
    </FormPlaceholder>
  );
}
