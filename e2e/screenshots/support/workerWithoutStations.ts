import type { Page } from '@playwright/test';

import type { SceneContext } from './scene';

export async function openAsWorkerWithoutStations(
  { openApp, signIn }: SceneContext,
  path: string,
): Promise<Page> {
  const member = {
    email: 'lena@northgate.example',
    displayName: 'Lena Dahl',
    role: 'worker',
    stationIds: [],
  };

  await (await signIn('omar')).api.send('POST', '/admin/members', member);
  return openApp(member, { path });
}
