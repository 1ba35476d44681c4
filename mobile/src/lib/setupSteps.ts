import type { Facility } from '@prepline/contract';

export interface SetupStep {
  name: 'facility' | 'stations' | 'locations' | 'team';
  isComplete: boolean;
  /** The route at which the user carries out the step. */
  href: string;
}

const ADD_FACILITY_HREF = '/admin?section=facilities&add=facility';

export function hasStations(facilities: readonly Facility[]): boolean {
  return facilities.some((facility) => facility.stations.length > 0);
}

/**
 * The steps for stations and locations lead to `openFacility` if given, and to adding a facility
 * while the dealer has none.
 */
export function getSetupSteps(
  facilities: Facility[],
  memberCount: number,
  openFacility?: Facility,
): SetupStep[] {
  const stationFacility = facilities.find(({ stations }) => stations.length > 0);
  const facility = openFacility ?? stationFacility ?? facilities[0];

  function getFacilityHref(item: 'station' | 'location'): string {
    return facility ? `/facilities/${facility.id}?add=${item}` : ADD_FACILITY_HREF;
  }

  return [
    { name: 'facility', isComplete: facility !== undefined, href: ADD_FACILITY_HREF },
    {
      name: 'stations',
      isComplete: stationFacility !== undefined,
      href: getFacilityHref('station'),
    },
    {
      name: 'locations',
      isComplete: facilities.some(({ locations }) => locations.length > 0),
      href: getFacilityHref('location'),
    },
    { name: 'team', isComplete: memberCount > 1, href: '/members/new' },
  ];
}
