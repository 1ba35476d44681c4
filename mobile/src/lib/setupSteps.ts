import type { Facility } from '@prepline/contract';

export interface SetupStep {
  name: 'facility' | 'stations' | 'locations' | 'team';
  isComplete: boolean;
  /** The route at which the user carries out the step. */
  href: string;
}

const ADD_FACILITY_HREF = '/admin?section=facilities&add=facility';

/** Stations and locations belong to a facility, so without one their steps lead to adding it. */
export function getSetupSteps(facilities: Facility[], memberCount: number): SetupStep[] {
  const stationFacility = facilities.find(({ stations }) => stations.length > 0);
  const facility = stationFacility ?? facilities[0];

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
