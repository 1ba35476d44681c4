import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PermissionState } from '@/device/permission';
import { ignoreError } from '@/lib/taskQueues';

import { useAppServices } from './useAppServices';

export interface PushPermission {
  /** Undefined until the system has answered. */
  permission: PermissionState | undefined;
  /** Shows the system's prompt. */
  requestPermission(): void;
}

/** Reads the permission again whenever the user returns to the app, as from system settings. */
export function usePushPermission(): PushPermission {
  const { pushGateway, lifecycle } = useAppServices().adapters;
  const { data: permission, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => pushGateway.getPermission(),
  });

  useEffect(() => lifecycle.onChange(() => void refetch()), [lifecycle, refetch]);

  return {
    permission,
    // Nothing waits for `register`, because iOS puts no timeout on its token request.
    requestPermission: () => void pushGateway.register().then(() => refetch(), ignoreError),
  };
}
