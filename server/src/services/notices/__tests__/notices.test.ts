import type { NoticePage, Order } from '@prepline/contract';
import { beforeEach, describe, expect, test } from 'vitest';

import { createDealerFixture, type DealerFixture } from '../../../../testing/dealerFixture';
import { bookOrder, changeStatus, createOrder } from '../../../../testing/orderFixture';
import { insertOrderBefore, listNotices, reloadOrder } from '../../../../testing/orderRequests';
import { startSuiteServer } from '../../../../testing/suiteServer';
import { NOTICE_PAGE_SIZE } from '../noticeList';

const server = await startSuiteServer();
let fixture: DealerFixture;

beforeEach(async () => {
  server.clock.setTime('2030-05-06T08:00:00Z');
  fixture = await createDealerFixture(server);
});

const getPage = (query = '') => fixture.worker.api.send<NoticePage>('GET', `/notices${query}`);

describe('a bookable notice', () => {
  test('names the car and the work', async () => {
    const order = await createOrder(fixture, { description: 'Timing belt' });

    expect(await listNotices(fixture.worker)).toMatchObject([
      {
        workOrderId: order.id,
        kind: 'bookable',
        title: 'ABC123 can be booked',
        body: 'Timing belt · Workshop',
        read: false,
      },
    ]);
  });

  test.each(['detailer', 'coordinator'] as const)(
    'does not go to the %s, who is no member of the station',
    async (userName) => {
      await createOrder(fixture);

      expect(await listNotices(fixture[userName])).toEqual([]);
    },
  );

  test('is stored for a member who turned pushes off', async () => {
    await fixture.worker.api.send('PATCH', '/me', { notifyEnabled: false });

    await createOrder(fixture);

    expect(await listNotices(fixture.worker)).toHaveLength(1);
  });

  test('follows the finish of the dependency, and not the creation', async () => {
    const repairOrder = await createOrder(fixture, { status: 'in_progress' });
    await createOrder(fixture, { stationId: fixture.detailing.id, dependsOnId: repairOrder.id });
    server.clock.advanceTime({ hours: 1 });

    await changeStatus(fixture.worker, repairOrder, 'finish');

    expect(await listNotices(fixture.detailer)).toMatchObject([{ at: '2030-05-06T09:00:00.000Z' }]);
  });
});

describe('a ready notice', () => {
  let readyOrder: Order;

  beforeEach(async () => {
    readyOrder = await bookOrder(
      fixture.worker,
      await createOrder(fixture),
      server.clock.getTime(),
    );
  });

  const listReadyNotices = async () =>
    (await listNotices(fixture.worker)).filter(({ kind }) => kind === 'ready');

  test('names the car', async () => {
    expect(await listReadyNotices()).toMatchObject([{ title: 'ABC123 is ready to start' }]);
  });

  test('is given once for a booking that becomes ready twice', async () => {
    const dependency = await insertOrderBefore(fixture.coordinator, readyOrder);

    await changeStatus(fixture.coordinator, dependency, 'cancel');

    expect((await reloadOrder(fixture.worker, readyOrder)).status).toBe('ready');
    expect(await listReadyNotices()).toHaveLength(1);
  });

  test('is not repeated when only the duration changes', async () => {
    await bookOrder(fixture.worker, readyOrder, server.clock.getTime(), 120);

    expect(await listReadyNotices()).toHaveLength(1);
  });

  test('is given again for a new start', async () => {
    await bookOrder(fixture.worker, readyOrder, new Date('2030-05-06T08:15:00Z'));

    expect(await listReadyNotices()).toHaveLength(2);
  });
});

describe('the list', () => {
  test('pages through every notice, newest first', async () => {
    const orderIds = [];
    for (let index = 0; index <= NOTICE_PAGE_SIZE; index++) {
      orderIds.unshift((await createOrder(fixture)).id);
    }

    const firstPage = await getPage();
    const lastPage = await getPage(`?cursor=${firstPage.nextCursor}`);

    const notices = [...firstPage.notices, ...lastPage.notices];
    expect(notices.map(({ workOrderId }) => workOrderId)).toEqual(orderIds);
    expect(lastPage).toMatchObject({ unreadCount: NOTICE_PAGE_SIZE + 1, nextCursor: null });
  });

  test('refuses a malformed cursor', async () => {
    expect((await fixture.worker.api.request('GET', '/notices?cursor=next')).status).toBe(400);
  });
});

describe('marking as read', () => {
  let newestNoticeId: string | undefined;

  beforeEach(async () => {
    await createOrder(fixture);
    await createOrder(fixture);
    newestNoticeId = (await listNotices(fixture.worker))[0]?.id;
  });

  test('marks the given notices', async () => {
    await fixture.worker.api.send('POST', '/notices/read', { noticeIds: [newestNoticeId] });

    expect(await getPage()).toMatchObject({
      unreadCount: 1,
      notices: [{ read: true }, { read: false }],
    });
  });

  test.each([
    [undefined, 0],
    [{}, 0],
    [{ noticeIds: [] }, 2],
  ])('with the body %j leaves %i unread', async (body, expectedCount) => {
    await fixture.worker.api.send('POST', '/notices/read', body);

    expect((await getPage()).unreadCount).toBe(expectedCount);
  });

  test("a colleague's notice is a 404, and stays unread", async () => {
    const body = { noticeIds: [newestNoticeId] };

    const { status } = await fixture.detailer.api.request('POST', '/notices/read', body);

    expect([status, (await getPage()).unreadCount]).toEqual([404, 2]);
  });
});
