import type { PhotoTag } from '@prepline/contract';

import { findFirstMissingTag } from '../photoTags';

test.each<[(PhotoTag | null)[], PhotoTag | null]>([
  [[], 'front'],
  [['damage', null], 'front'],
  [['front', 'left'], 'rear'],
  [['front', 'rear', 'left', 'right'], 'interior'],
  [['interior', 'right', 'left', 'rear', 'front'], null],
])('after %j the first missing tag is %s', (takenTags, expectedTag) => {
  expect(findFirstMissingTag(takenTags)).toBe(expectedTag);
});
