import type { FlowTemplate, TemplateList } from '@prepline/contract';
import { expect, test } from 'vitest';

import { createDealerFixture, type DealerFixture } from '../../../../testing/dealerFixture';
import { startSuiteServer } from '../../../../testing/suiteServer';
import {
  createTemplate,
  createTemplateInput,
  getVehicleDetail,
} from '../../../../testing/vehicleFixture';

const server = await startSuiteServer();

async function listTemplates({ coordinator }: DealerFixture): Promise<FlowTemplate[]> {
  return (await coordinator.api.send<TemplateList>('GET', '/admin/templates')).templates;
}

test('a template lists its steps in order, with their stations', async () => {
  const fixture = await createDealerFixture(server);

  await createTemplate(fixture);

  expect(await listTemplates(fixture)).toMatchObject([
    {
      name: 'Used car',
      steps: [
        { stationName: 'Workshop', expectedMinutes: 90, checklist: ['Oil'] },
        { stationName: 'Detailing', expectedMinutes: null, checklist: [] },
      ],
    },
  ]);
});

test('templates are listed in natural order', async () => {
  const fixture = await createDealerFixture(server);

  for (const name of ['Level 10', 'Level 2']) {
    const input = { ...createTemplateInput(fixture), name };
    await fixture.coordinator.api.send('POST', '/admin/templates', input);
  }

  expect(await listTemplates(fixture)).toMatchObject([{ name: 'Level 2' }, { name: 'Level 10' }]);
});

test('a name is unique whatever its case', async () => {
  const fixture = await createDealerFixture(server);
  await createTemplate(fixture);

  const input = { ...createTemplateInput(fixture), name: ' USED car ' };
  const response = await fixture.coordinator.api.request('POST', '/admin/templates', input);

  expect(response).toMatchObject({ status: 409, body: { code: 'duplicate' } });
});

test('renaming keeps the steps', async () => {
  const fixture = await createDealerFixture(server);
  const template = await createTemplate(fixture);

  const path = `/admin/templates/${template.id}`;
  await fixture.coordinator.api.send('PATCH', path, { name: 'Trade-in' });

  expect(await listTemplates(fixture)).toEqual([{ ...template, name: 'Trade-in' }]);
});

test('new steps replace all earlier ones', async () => {
  const fixture = await createDealerFixture(server);
  const { id } = await createTemplate(fixture);
  const steps = [{ stationId: fixture.detailing.id, description: 'Polish' }];

  await fixture.coordinator.api.send('PATCH', `/admin/templates/${id}`, { steps });

  expect(await listTemplates(fixture)).toMatchObject([{ steps }]);
});

test("a step at another dealer's station is a 404 that changes nothing", async () => {
  const fixture = await createDealerFixture(server);
  const other = await createDealerFixture(server);
  const template = await createTemplate(fixture);

  const input = { ...createTemplateInput(other), name: 'Trade-in' };
  const path = `/admin/templates/${template.id}`;
  const response = await fixture.coordinator.api.request('PATCH', path, input);

  expect(response.status).toBe(404);
  expect(await listTemplates(fixture)).toEqual([template]);
});

test('deleting a template keeps the orders created from it', async () => {
  const fixture = await createDealerFixture(server);
  const { api } = fixture.coordinator;
  const { id } = await createTemplate(fixture);
  await api.send('POST', `/vehicles/${fixture.vehicle.id}/apply-template`, { templateId: id });

  await api.send('DELETE', `/admin/templates/${id}`);

  expect(await listTemplates(fixture)).toEqual([]);
  expect((await getVehicleDetail(fixture)).flow).toHaveLength(2);
});
