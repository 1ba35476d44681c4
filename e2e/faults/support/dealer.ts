import type { Facility, FlowTemplate, SignInResult, Station, Vehicle } from '@prepline/contract';
import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';

import type { Deployment } from './deployment';
import { HttpClient } from './httpClient';

export const WAIT_OPTIONS = { timeout: 60_000, interval: 10 };

export interface Dealer {
  /** The coordinator, who is a member of the only station and has a push token. */
  client: HttpClient;
  facilityId: string;
  /** A template with two steps. */
  templateId: string;
}

async function signIn(deployment: Deployment, url: string, email: string): Promise<SignInResult> {
  const client = new HttpClient(url);
  await client.send('POST', '/auth/code/request', { email });

  const code = await vi.waitUntil(
    () => deployment.receivedMail.find(({ to }) => to === email)?.text.match(/\b\d{6}\b/)?.[0],
    WAIT_OPTIONS,
  );
  return client.send('POST', '/auth/code/verify', { email, code });
}

/** Sets up a dealer as an operator and a coordinator would. */
export async function setUpDealer(deployment: Deployment, url: string): Promise<Dealer> {
  const email = 'omar@example.com';
  await deployment.createDealer(email);
  const { token, user } = await signIn(deployment, url, email);
  const client = new HttpClient(url, token);

  const { id: facilityId } = await client.send<Facility>('POST', '/admin/facilities', {
    name: 'North site',
  });
  const { id: stationId } = await client.send<Station>('POST', '/admin/stations', {
    facilityId,
    name: 'Workshop',
    kind: 'workshop',
  });
  const { id: templateId } = await client.send<FlowTemplate>('POST', '/admin/templates', {
    name: 'Used car',
    steps: ['Inspection', 'Service'].map((description) => ({ stationId, description })),
  });
  await client.send('PATCH', `/admin/members/${user.id}`, { stationIds: [stationId] });
  await client.send('PUT', '/me/push-token', { token: randomUUID(), platform: 'android' });

  return { client, facilityId, templateId };
}

let vehicleCount = 0;

/** Creates a vehicle with the dealer's template, which sends one push. */
export function createVehicle({ client, facilityId, templateId }: Dealer): Promise<Vehicle> {
  vehicleCount += 1;

  const facts = { regNo: `CAR${vehicleCount}`, make: 'Volvo', model: 'XC60', locationText: '' };
  return client.send('POST', '/vehicles', { ...facts, facilityId, templateId });
}
