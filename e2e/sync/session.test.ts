import { createDealerFixture } from '@prepline/server/testing/dealerFixture';
import { startSuiteServer } from '@prepline/server/testing/suiteServer';
import { describe, expect, test } from 'vitest';

import type { Fault } from './support/faultProxy';
import { setMemberships, startScenario } from './support/scenario';
import { startPhone, type TestPhone } from './support/testPhone';

const server = await startSuiteServer();
const REFRESH_ROUTE = 'POST /auth/refresh';

function getStatus(phone: TestPhone): string {
  return phone.services.sessionStore.getState().status;
}

describe('token refresh', () => {
  test('five parallel 401s cause one refresh', async () => {
    const { phone } = await startScenario(server);
    server.clock.advanceTime({ minutes: 16 });

    const users = await Promise.all(Array.from({ length: 5 }, phone.services.api.me.getProfile));

    expect(users).toHaveLength(5);
    expect(phone.proxy.getRequests(REFRESH_ROUTE)).toHaveLength(1);
  });

  test('a lost refresh response signs nobody out', async () => {
    const { phone, worker } = await startScenario(server);
    server.clock.advanceTime({ minutes: 16 });
    phone.proxy.injectFault(REFRESH_ROUTE, 'lost_response', 1);
    await expect(phone.services.api.me.getProfile()).rejects.toMatchObject({ code: 'network' });

    expect(await phone.services.api.me.getProfile()).toMatchObject({ id: worker.id });
  });

  test.each<Fault>([{ status: 403 }, { status: 429 }, { status: 500 }, 'lost_request'])(
    'a refresh that fails with %j keeps the session',
    async (fault) => {
      const { phone } = await startScenario(server);
      server.clock.advanceTime({ minutes: 16 });
      phone.proxy.injectFault(REFRESH_ROUTE, fault);

      await expect(phone.services.api.me.getProfile()).rejects.toThrow('Token refresh failed');

      expect(getStatus(phone)).toBe('signed_in');
    },
  );

  test("a proxy's 401 for the refresh keeps the session", async () => {
    const { phone } = await startScenario(server);
    server.clock.advanceTime({ minutes: 16 });
    phone.proxy.injectFault(REFRESH_ROUTE, { status: 401, body: '<html>' });

    const request = phone.services.api.me.getProfile();

    await expect(request).rejects.toMatchObject({ code: 'network' });
  });

  test('a 401 from the refresh ends the session as expired', async () => {
    const { phone, worker, coordinator } = await startScenario(server);
    await coordinator.api.send('DELETE', `/admin/members/${worker.id}`);

    await phone.services.syncOrders();

    await expect
      .poll(() => phone.services.sessionStore.getState())
      .toMatchObject({ status: 'signed_out', hasExpired: true });
  });

  test('an old token is replaced before a request needs a 401', async () => {
    const { phone } = await startScenario(server);
    phone.device.clock.advanceTime({ minutes: 13 });

    await phone.services.api.me.getProfile();

    expect(phone.proxy.getRequests(REFRESH_ROUTE)).toHaveLength(1);
  });

  test('an image can ask for a new token', async () => {
    const { phone } = await startScenario(server);
    const { accessToken } = phone.services.sessionStore.getState();
    server.clock.advanceTime({ minutes: 16 });

    await phone.services.session.refreshAccessToken(accessToken);

    expect(phone.services.sessionStore.getState().accessToken).not.toBe(accessToken);
  });
});

describe('launch', () => {
  test('a phone that nobody has used is signed out', async () => {
    expect(getStatus(await startPhone(server, null))).toBe('signed_out');
  });

  test('the cached user and list are shown before any response', async () => {
    const { phone, order, worker } = await startScenario(server);
    phone.proxy.holdRequests(REFRESH_ROUTE);

    await phone.restartApp();

    expect(phone.services.sessionStore.getState().user?.id).toBe(worker.id);
    expect(phone.getOrderIds()).toEqual([order.id]);
  });

  test('a locked keychain signs nobody out', async () => {
    const { phone } = await startScenario(server);
    phone.device.isKeychainLocked = true;

    await phone.restartApp();
    await phone.services.syncOrders();

    expect(getStatus(phone)).toBe('signed_in');
  });

  test('an unreadable stored user is fetched again', async () => {
    const { phone, worker } = await startScenario(server);
    phone.device.values.set('session:user', '{');

    await phone.restartApp();

    expect(phone.services.sessionStore.getState().user?.id).toBe(worker.id);
  });

  test('storage that fails after the user is read does not stop the launch', async () => {
    const { phone, order } = await startScenario(server);
    phone.device.onOperation = () => void (phone.device.isStorageBroken = true);

    await phone.restartApp();
    await phone.services.syncOrders();

    expect(phone.getOrderIds()).toEqual([order.id]);
  });

  test('stopped services report restoring, so that no screen uses the aborted session', async () => {
    const { phone } = await startScenario(server);

    phone.services.stop();

    expect(getStatus(phone)).toBe('restoring');
  });

  test('services that are stopped and started again keep the session', async () => {
    const { phone, worker } = await startScenario(server);

    phone.services.stop();
    await phone.services.start();

    expect(await phone.services.api.me.getProfile()).toMatchObject({ id: worker.id });
  });
});

describe('the user', () => {
  test('is refused with wrong_code for a wrong code', async () => {
    const { worker } = await createDealerFixture(server);
    const phone = await startPhone(server, null);

    const signIn = phone.services.session.signInWithCode({ email: worker.email, code: '000000' });

    await expect(signIn).rejects.toMatchObject({ code: 'wrong_code' });
  });

  test('can sign in with a password', async () => {
    const { phone, worker } = await startScenario(server);
    const password = 'correct horse battery';
    await phone.services.api.me.setPassword({ password });
    await phone.services.session.signOut();

    await phone.services.session.signInWithPassword({ email: worker.email, password });

    expect(getStatus(phone)).toBe('signed_in');
  });

  test('is known to the crash reporter until sign-out', async () => {
    const { phone, worker } = await startScenario(server);
    expect(phone.device.crashUserId).toBe(worker.id);

    await phone.services.session.signOut();

    expect(phone.device.crashUserId).toBeNull();
  });

  test('keeps a profile change across a restart offline', async () => {
    const { phone } = await startScenario(server);
    await phone.services.session.updateProfile({ displayName: 'Sara Holm' });

    phone.setConnected(false);
    await phone.restartApp();

    expect(phone.services.sessionStore.getState().user?.displayName).toBe('Sara Holm');
  });

  test('is fetched again after a full sync', async () => {
    const { phone, fixture, worker } = await startScenario(server);
    await setMemberships(fixture, worker, []);

    await phone.services.syncOrders();

    await expect.poll(() => phone.services.sessionStore.getState().user?.stations).toEqual([]);
  });

  test('is fetched again on return to the foreground', async () => {
    const { phone, worker } = await startScenario(server);
    phone.device.isForeground.setValue(false);
    await worker.api.send('PATCH', '/me', { notifyEnabled: false });

    phone.device.isForeground.setValue(true);

    await expect.poll(() => phone.services.sessionStore.getState().user?.notifyEnabled).toBe(false);
  });
});
