import { WORKSHOP } from '@prepline/mobile/testing/builders';

import { EMPTY_STEP, newOrderFormSchema, stepFormSchema } from '../stepForm';

const STEP = { ...EMPTY_STEP, stationId: WORKSHOP.id, description: 'Service' };

test('blank checklist rows are dropped', () => {
  expect(stepFormSchema.parse({ ...STEP, checklist: [' Oil ', '  ', ''] }).checklist).toEqual([
    'Oil',
  ]);
});

test('an overlong checklist row is reported at its index on screen', () => {
  const { error } = stepFormSchema.safeParse({ ...STEP, checklist: ['', 'x'.repeat(61)] });

  expect(error?.issues.map((issue) => issue.path)).toEqual([['checklist', 1]]);
});

test.each([
  [' 12 ', 12],
  ['0', 0],
  ['', undefined],
  ['1.5', undefined],
  ['-1', undefined],
  ['10000', undefined],
])('the sequence "%s" parses to %s', (text, expectedSequence) => {
  expect(newOrderFormSchema.shape.sequence.safeParse(text).data).toBe(expectedSequence);
});
