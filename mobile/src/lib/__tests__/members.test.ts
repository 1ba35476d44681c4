import type { Member } from '@prepline/contract';
import {
  buildFacility,
  buildStation,
  DETAILING,
  NORTH_SITE,
  WORKSHOP,
} from '@prepline/mobile/testing';

import { getMemberChanges, getStationNames, searchMembers } from '../members';

const member: Member = {
  id: 'member-1',
  displayName: 'Nina Ström',
  email: 'ns@northgate.example',
  role: 'worker',
  stationIds: [WORKSHOP.id, DETAILING.id],
  hasSignedIn: true,
};

test.each(['STRÖM', 'strom', ' nina  str ', 'ns@north', ''])(
  '"%s" finds Nina Ström',
  (searchText) => {
    expect(searchMembers([member], searchText)).toEqual([member]);
  },
);

test('a station name that two facilities use gets its facility', () => {
  const harbourSite = buildFacility('Harbour site');
  buildStation(harbourSite, 'Workshop', 'workshop');

  expect(getStationNames([NORTH_SITE, harbourSite], member.stationIds)).toEqual([
    'Workshop (North site)',
    'Detailing',
  ]);
});

test('only changed fields are sent', () => {
  expect(getMemberChanges(member, { ...member, role: 'coordinator' })).toEqual({
    role: 'coordinator',
  });
});

test('the same stations in another order are no change', () => {
  expect(getMemberChanges(member, { ...member, stationIds: [DETAILING.id, WORKSHOP.id] })).toEqual(
    {},
  );
});
