import { buildNotice, buildOrder } from '@prepline/mobile/testing';

import { groupNoticesByDay, markNoticeInPages } from '../noticeList';

const order = buildOrder();

test('a new day starts at local midnight, not at midnight UTC', () => {
  const times = [
    '2027-01-13T00:30:00.000Z',
    '2027-01-12T23:30:00.000Z',
    '2027-01-12T22:30:00.000Z',
  ];

  const items = groupNoticesByDay(times.map((at) => buildNotice(order, { at })));

  expect(items.map((item) => item.type)).toEqual(['day', 'notice', 'notice', 'day', 'notice']);
});

test.each([
  ['an unread notice', false, 4],
  ['a read notice', true, 5],
])('marking %s on the second page leaves the right unread count', (_name, read, expectedCount) => {
  const notice = buildNotice(order, { read });
  const pages = [
    { notices: [], unreadCount: 5, nextCursor: '1' },
    { notices: [notice], unreadCount: 5, nextCursor: null },
  ];

  expect(markNoticeInPages(pages, notice.id)[0]?.unreadCount).toBe(expectedCount);
});
