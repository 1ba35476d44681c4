import { suggestModels } from '../modelSuggestions';

const KNOWN_MODELS = [
  { make: 'Volvo', model: 'XC60' },
  { make: 'VW', model: 'Golf' },
  { make: 'Volvo', model: 'V60' },
];

test.each([
  ['', '', ['XC60', 'Golf', 'V60']],
  [' vol', '', ['XC60', 'V60']],
  ['Volvo', 'x', ['XC60']],
  ['', 'go', ['Golf']],
  ['volvo', 'xc60', []],
  ['Kia', '', []],
])('make "%s" and model "%s" suggest %j', (make, model, expectedModels) => {
  expect(suggestModels(KNOWN_MODELS, { make, model }).map((known) => known.model)).toEqual(
    expectedModels,
  );
});
