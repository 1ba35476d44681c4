import type { Page } from '@playwright/test';

import { fillField, tapButton } from '../../support/controls';
import { failRequests, holdRequests } from '../../support/requests';
import { LONG_TEXT } from '../support/longTextDealer';
import { defineScene, expect, type SceneContext } from '../support/scene';

const MEMBERS_PATH = '/admin?section=members';

async function openNorthSite({ openApp }: SceneContext): Promise<Page> {
  const page = await openApp('omar', { path: '/admin' });

  await tapButton(page, /^North site/);
  await expect(page.getByRole('button', { name: 'Add station' })).toBeVisible();
  return page;
}

async function addFirstFacility({ openApp }: SceneContext): Promise<Page> {
  const page = await openApp('nina', { path: '/admin' });

  await tapButton(page, 'Add facility');
  await fillField(page, 'Facility name', 'Harbour site');
  await tapButton(page, 'Add');
  await expect(page.getByRole('button', { name: 'Next: Add stations' })).toBeVisible();
  return page;
}

defineScene('facilities', async ({ openApp }) => {
  const page = await openApp('omar', { path: '/admin' });

  await expect(page.getByText('North site')).toBeVisible();
  return page;
});

defineScene('first run', async ({ openApp }) => {
  const page = await openApp('nina', { path: '/admin' });

  await expect(page.getByText('Get set up')).toBeVisible();
  return page;
});

defineScene('loading', async ({ openApp }) => {
  const page = await openApp('omar', {
    path: '/admin',
    beforeLoad: (page) => holdRequests(page, 'GET /facilities'),
  });

  await expect(page.getByRole('progressbar')).toBeVisible();
  return page;
});

defineScene('error', async ({ openApp }) => {
  const page = await openApp('omar', {
    path: MEMBERS_PATH,
    beforeLoad: (page) => failRequests(page, 'GET /admin/members'),
  });

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  return page;
});

defineScene('facility', openNorthSite);

defineScene('new facility', addFirstFacility);

defineScene(
  'facility with the longest text, offline',
  async ({ openApp, createLongTextDealer }) => {
    const { coordinator, station } = await createLongTextDealer();
    const page = await openApp(coordinator, { path: `/facilities/${station.facilityId}` });

    await expect(page.getByRole('button', { name: 'Add station' })).toBeVisible();
    await page.context().setOffline(true);
    await expect(page.getByText(/Showing what was saved/)).toBeVisible();
    return page;
  },
);

defineScene('facility not found', async ({ openApp }) => {
  const page = await openApp('omar', { path: '/facilities/unknown' });

  await expect(page.getByText('Not found')).toBeVisible();
  return page;
});

defineScene('adding stations', async (context) => {
  const page = await addFirstFacility(context);

  await tapButton(page, 'Add station');
  await fillField(page, 'Station name', 'Workshop');
  await tapButton(page, 'Add');
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  return page;
});

defineScene('duplicate location', async (context) => {
  const page = await openNorthSite(context);

  await tapButton(page, 'Add location');
  await fillField(page, 'Location name', LONG_TEXT.location);
  await tapButton(page, 'Add');
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await fillField(page, 'Location name', 'lot a');
  await tapButton(page, 'Add');
  await expect(page.getByRole('alert')).toBeVisible();
  return page;
});

defineScene('station deletion refused', async (context) => {
  const page = await openNorthSite(context);

  await tapButton(page, /^Workshop/);
  await tapButton(page, 'Delete station');
  await tapButton(page, 'Delete');
  await expect(page.getByRole('alert')).toBeVisible();
  return page;
});

defineScene('members', async ({ openApp, signIn }) => {
  const invitation = {
    email: LONG_TEXT.email,
    displayName: LONG_TEXT.name,
    role: 'worker',
    stationIds: [],
  };
  await (await signIn('omar')).api.send('POST', '/admin/members', invitation);
  const page = await openApp('omar', { path: MEMBERS_PATH });

  await expect(page.getByText('Sara Lind')).toBeVisible();
  return page;
});

defineScene('only member', async ({ openApp }) => {
  const page = await openApp('nina', { path: MEMBERS_PATH });

  await expect(page.getByText('Only you so far')).toBeVisible();
  return page;
});

defineScene('no member matches', async ({ openApp, signIn }) => {
  const { api } = await signIn('omar');
  for (const displayName of ['Ada', 'Bo', 'Cleo', 'Dan']) {
    await api.send('POST', '/admin/members', {
      email: `${displayName}@northgate.example`,
      displayName,
      role: 'worker',
      stationIds: [],
    });
  }
  const page = await openApp('omar', { path: MEMBERS_PATH });

  await fillField(page, 'Search name or e-mail', 'Zlatan');
  await expect(page.getByText('Nobody matches')).toBeVisible();
  return page;
});

defineScene('invitation with field errors', async ({ openApp }) => {
  const page = await openApp('omar', { path: '/members/new' });

  await page.getByRole('checkbox', { name: 'Body shop' }).click();
  await fillField(page, 'E-mail', 'lena@northgate');
  await tapButton(page, 'Send invitation');
  await expect(page.getByRole('alert')).toHaveCount(2);
  return page;
});

defineScene('invited member', async ({ openApp, signIn }) => {
  const invitation = {
    email: 'lena@northgate.example',
    displayName: 'Lena Dahl',
    role: 'worker',
    stationIds: [],
  };
  const { id } = await (
    await signIn('omar')
  ).api.send<{ id: string }>('POST', '/admin/members', invitation);
  const page = await openApp('omar', { path: `/members/${id}` });

  await expect(page.getByRole('button', { name: 'Resend invitation' })).toBeVisible();
  return page;
});

defineScene('last coordinator with the longest text', async ({ openApp, createLongTextDealer }) => {
  const { coordinator } = await createLongTextDealer();
  const page = await openApp(coordinator, { path: `/members/${coordinator.id}` });

  await page.getByRole('tab', { name: 'Worker' }).click();
  await tapButton(page, 'Save');
  await tapButton(page, 'Become a worker');
  await expect(page.getByRole('alert')).toBeVisible();
  return page;
});
