import type { BoardEntry, VehicleSearchResult } from '@prepline/contract';

import { useFocusRefetch } from './useFocusRefetch';
import { useBoard, useVehiclePages } from './useVehicles';

export type PreparationState = 'in_preparation' | 'finished';
export type VehicleListItem = BoardEntry | VehicleSearchResult;

export interface VehicleListFilter {
  state: PreparationState;
  facilityId: string | null;
  /** A search covers every vehicle, whatever `state` and `facilityId` are. */
  search: string;
}

export interface VehicleList {
  boardEntries: BoardEntry[] | undefined;
  /** Undefined until the list has loaded. */
  items: VehicleListItem[] | undefined;
  error: unknown;
  isFetchingNextPage: boolean;
  fetchNextPage(): void;
  refetch(): Promise<unknown>;
}

export function useVehicleList({ state, facilityId, search }: VehicleListFilter): VehicleList {
  const isSearching = search !== '';
  const board = useBoard(facilityId);
  const finishedPages = useVehiclePages(
    { state: 'finished', facilityId: facilityId ?? undefined },
    state === 'finished' && !isSearching,
  );
  const searchPages = useVehiclePages({ search }, isSearching);

  // A car comes to need attention by the clock alone.
  useFocusRefetch(board);

  if (state === 'in_preparation' && !isSearching) {
    return {
      boardEntries: board.data,
      items: board.data,
      error: board.error,
      isFetchingNextPage: false,
      fetchNextPage: () => undefined,
      refetch: board.refetch,
    };
  }

  const pages = isSearching ? searchPages : finishedPages;
  const findBoardEntry = ({ preparation }: VehicleSearchResult): BoardEntry | undefined =>
    preparation.finishedAt === null
      ? board.data?.find((entry) => entry.preparation.id === preparation.id)
      : undefined;

  return {
    boardEntries: board.data,
    items: pages.data?.map((vehicle) => findBoardEntry(vehicle) ?? vehicle),
    error: pages.error,
    isFetchingNextPage: pages.isFetchingNextPage,
    fetchNextPage() {
      if (pages.hasNextPage) void pages.fetchNextPage({ cancelRefetch: false });
    },
    refetch: () => Promise.all([pages.refetch(), board.refetch()]),
  };
}
