import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

/** Holds back any way of leaving the screen until `isBusy` ends. Returns true while one is held. */
export function useDeferredLeave(isBusy: boolean): boolean {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isBusy, ({ data }) => setHeldAction(data.action));

  useEffect(() => {
    if (heldAction && !isBusy) navigation.dispatch(heldAction);
  }, [heldAction, isBusy, navigation]);

  return isBusy && heldAction !== null;
}
