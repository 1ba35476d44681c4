import { templateListSchema } from '@prepline/contract';
import {
  buildUser,
  COORDINATOR,
  expectAccessibleControls,
  NORTH_SITE,
  pressButton,
  renderApp,
  WORKER,
  WORKSHOP,
} from '@prepline/mobile/testing';
import type { RenderAppOptions } from '@prepline/mobile/testing';
import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

const step = {
  stationId: WORKSHOP.id,
  stationName: 'Workshop',
  description: 'Service',
  expectedMinutes: 90,
  checklist: [],
};
const template = { id: randomUUID(), name: 'Used car', steps: [step, step] };

function renderAdmin(initialUrl: string, options: RenderAppOptions = {}) {
  return renderApp({
    initialUrl,
    user: COORDINATOR,
    prepareServer: (server) =>
      server.setResponse('GET /admin/templates', templateListSchema, { templates: [template] }),
    ...options,
  });
}

test.each([
  ['the facility list', '/admin', 'North site, 2 stations · 3 locations'],
  ['the member list', '/admin?section=members', 'Sara Lind, Workshop, Invited'],
  ['the template list', '/admin?section=templates', 'Used car, 2 steps · 3 h'],
  ['a facility', `/facilities/${NORTH_SITE.id}`, 'Workshop, Workshop · Flags after 48 h'],
  ['the station sheet', `/facilities/${NORTH_SITE.id}?add=station`, 'Add'],
  ['the invitation', '/members/new', 'Send invitation'],
  ['a member', `/members/${WORKER.id}`, 'Remove member'],
  ['a template', `/templates/${template.id}`, 'Edit step 2, Workshop, Service'],
])('%s opens from a link with accessible controls', async (_name, url, expectedButtonName) => {
  await renderAdmin(url);

  await screen.findByRole('button', { name: expectedButtonName });
  expectAccessibleControls();
});

test.each(['facilities', 'members', 'templates'])(
  'an unknown ID in /%s is not found',
  async (resource) => {
    await renderAdmin(`/${resource}/${randomUUID()}`);

    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  },
);

test('a failed load offers Try again instead of the empty state', async () => {
  await renderAdmin('/admin', {
    prepareServer: (server) =>
      server.injectFault('GET /facilities', 'internal', { times: Infinity }),
  });

  await screen.findByText('Could not load this');
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('No facilities yet')).toBeNull();
});

test('the set-up checklist counts the steps that are done', async () => {
  await renderAdmin('/admin', { users: [COORDINATOR] });

  expect(await screen.findByText('3 of 4')).toBeOnTheScreen();
});

test('a search without a match can be cleared', async () => {
  const users = Array.from({ length: 8 }, (_, index) =>
    buildUser({ displayName: `Worker ${index}` }),
  );
  await renderAdmin('/admin?section=members', { users });
  await fireEventAsync.changeText(await screen.findByLabelText('Search name or e-mail'), 'Zlatan');

  await pressButton('Clear search');

  expect(await screen.findByText('Worker 7')).toBeOnTheScreen();
});

test('leaving a changed invitation asks first', async () => {
  await renderAdmin('/members/new');
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Workshop' }));

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a template without steps is not saved', async () => {
  await renderAdmin('/templates/new');
  await fireEventAsync.changeText(await screen.findByLabelText('Template name'), 'Trade-in');

  await pressButton('Save template');

  expect(await screen.findByText('Add at least one step')).toBeOnTheScreen();
});

test('the set-up checklist is gone once every step is done', async () => {
  await renderAdmin('/admin?section=members');
  await screen.findByText('Coordinators');

  await fireEventAsync.press(screen.getByRole('tab', { name: 'Facilities' }));

  expect(await screen.findByText('North site')).toBeOnTheScreen();
  expect(screen.queryByText('Get set up')).toBeNull();
});
