import type { ReactNode } from 'react';

import { Skeleton, SkeletonCard } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Stack';

export function OrderDetailSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonCard lineCount={4} />
      <Row>
        <SkeletonCard lineCount={2} grow />
        <SkeletonCard lineCount={2} grow />
        <SkeletonCard lineCount={2} grow />
      </Row>
      <SkeletonCard />
    </Skeleton>
  );
}
