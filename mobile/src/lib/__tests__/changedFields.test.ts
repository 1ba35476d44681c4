import { pickChangedFields } from '../changedFields';

test('an equal array is not a change', () => {
  expect(pickChangedFields({ checklist: ['Oil'] }, { checklist: ['Oil'] })).toEqual({});
});

test('a cleared field is a change', () => {
  const original = { make: 'Volvo', dueAt: '2027-01-15' as string | null };

  expect(pickChangedFields(original, { ...original, dueAt: null })).toEqual({ dueAt: null });
});
