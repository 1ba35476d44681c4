import { NORTH_SITE, SOUTH_SITE } from '@prepline/mobile/testing/builders';

import { getDefaultLocation } from '../vehicleForm';

const LAST_USED = { lastFacilityId: SOUTH_SITE.id, lastLocationText: 'Yard' };

test('the location defaults to the last used one', () => {
  expect(getDefaultLocation([NORTH_SITE, SOUTH_SITE], LAST_USED)).toEqual({
    facilityId: SOUTH_SITE.id,
    locationText: 'Yard',
  });
});

test("a deleted facility's location is not carried over to another", () => {
  expect(getDefaultLocation([NORTH_SITE], LAST_USED)).toEqual({
    facilityId: NORTH_SITE.id,
    locationText: '',
  });
});
