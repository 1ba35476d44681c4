import { buildFacility, NORTH_SITE } from '@prepline/mobile/testing';

import { getSetupSteps } from '../setupSteps';

test.each([
  ['nothing', [], 1, []],
  ['an empty facility', [buildFacility('Yard')], 1, ['facility']],
  ['a facility with a location', [buildFacility('Yard', ['Lot A'])], 1, ['facility', 'locations']],
  ['everything', [NORTH_SITE], 2, ['facility', 'stations', 'locations', 'team']],
])(
  'a dealer with %s has completed the matching steps',
  (_name, facilities, memberCount, expectedNames) => {
    const steps = getSetupSteps(facilities, memberCount);

    expect(steps.filter((step) => step.isComplete).map((step) => step.name)).toEqual(expectedNames);
  },
);

test('without a facility, adding stations leads to adding a facility', () => {
  const [facilityStep, stationStep] = getSetupSteps([], 1);

  expect(stationStep?.href).toBe(facilityStep?.href);
});

test('adding locations leads to the facility that has stations', () => {
  const [, , locationStep] = getSetupSteps([buildFacility('Yard'), NORTH_SITE], 1);

  expect(locationStep?.href).toBe(`/facilities/${NORTH_SITE.id}?add=location`);
});

test('adding stations leads to the facility that is open', () => {
  const openFacility = buildFacility('Yard');

  const [, stationStep] = getSetupSteps([buildFacility('Harbour'), openFacility], 1, openFacility);

  expect(stationStep?.href).toBe(`/facilities/${openFacility.id}?add=station`);
});
