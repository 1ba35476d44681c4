import type { UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Refetches a query when the user returns to its screen, for data that changes without a live update. */
export function useFocusRefetch({ refetch }: Pick<UseQueryResult, 'refetch'>): void {
  useFocusEffect(
    useCallback(() => {
      // The first focus joins the query's initial fetch.
      void refetch({ cancelRefetch: false });
    }, [refetch]),
  );
}
