import { useLocalSearchParams, useNavigation } from 'expo-router';

export interface AddSheetState {
  isOpen: boolean;
  open(): void;
  close(): void;
}

/** Keeps an add sheet's state in the route's `add` parameter, so that a set-up step can link to it. */
export function useAddParameter(item: 'facility' | 'station' | 'location'): AddSheetState {
  const navigation = useNavigation<{ setParams(params: { add?: string }): void }>();
  const { add } = useLocalSearchParams<{ add?: string }>();

  return {
    isOpen: add === item,
    open: () => navigation.setParams({ add: item }),
    close: () => navigation.setParams({ add: undefined }),
  };
}
