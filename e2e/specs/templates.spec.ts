import type { Page } from '@playwright/test';
import type { FlowTemplate, TemplateList } from '@prepline/contract';
import type { DealerFixture } from '@prepline/server/testing/dealerFixture';

import { fillField, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

const path = '/admin?section=templates';

function createUsedCarTemplate({
  coordinator,
  workshop,
  detailing,
}: DealerFixture): Promise<FlowTemplate> {
  const steps = [
    { stationId: workshop.id, description: 'Service' },
    { stationId: detailing.id, description: 'Polish' },
  ];
  return coordinator.api.send('POST', '/admin/templates', { name: 'Used car', steps });
}

async function beginStep(page: Page, stationName: string, description: string): Promise<void> {
  await tapButton(page, 'Add step');
  await tapButton(page, /^Station/);
  await page.getByRole('radio', { name: stationName }).click();
  await fillField(page, 'Description', description);
}

test('a new template stores its steps in order', async ({ dealer, openApp }) => {
  const page = await openApp(dealer.coordinator, { path });

  await tapButton(page, 'Add template');
  await fillField(page, 'Template name', 'Used car');
  await beginStep(page, 'Workshop', 'Service');
  await tapButton(page, 'Increase expected time');
  await tapButton(page, 'Add checklist item');
  await fillField(page, 'Checklist item 1', 'Oil and filter');
  await tapButton(page, 'Add');
  await beginStep(page, 'Detailing', 'Polish');
  await tapButton(page, 'Add');
  await tapButton(page, 'Save template');

  await expect(page.getByRole('button', { name: 'Used car, 2 steps · 2 h 15 min' })).toBeVisible();
  const { templates } = await dealer.coordinator.api.send<TemplateList>('GET', '/admin/templates');
  expect(templates[0]?.steps).toMatchObject([
    {
      stationName: 'Workshop',
      description: 'Service',
      expectedMinutes: 75,
      checklist: ['Oil and filter'],
    },
    { stationName: 'Detailing', description: 'Polish', checklist: [] },
  ]);
});

test('steps can be reordered', async ({ dealer, openApp }) => {
  await createUsedCarTemplate(dealer);
  const page = await openApp(dealer.coordinator, { path });

  await tapButton(page, /^Used car/);
  await tapButton(page, 'Move step 2 up');
  await tapButton(page, 'Save template');

  await expect(page.getByText('Detailing › Workshop')).toBeVisible();
});

test('a step can be removed', async ({ dealer, openApp }) => {
  await createUsedCarTemplate(dealer);
  const page = await openApp(dealer.coordinator, { path });

  await tapButton(page, /^Used car/);
  await tapButton(page, /^Edit step 1/);
  await tapButton(page, 'Remove step');
  await tapButton(page, 'Remove');
  await tapButton(page, 'Save template');

  await expect(page.getByRole('button', { name: /^Used car, 1 step/ })).toContainText('Detailing');
});

test('a template can be deleted', async ({ dealer, openApp }) => {
  await createUsedCarTemplate(dealer);
  const page = await openApp(dealer.coordinator, { path });

  await tapButton(page, /^Used car/);
  await tapButton(page, 'Delete template');
  await tapButton(page, 'Delete');

  await expect(page.getByText('No templates yet')).toBeVisible();
});
