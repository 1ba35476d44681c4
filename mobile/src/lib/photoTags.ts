import type { PhotoTag } from '@prepline/contract';

/** The views that document a vehicle, in the order in which the camera suggests them. */
const STANDARD_TAGS: readonly PhotoTag[] = ['front', 'rear', 'left', 'right', 'interior'];

export function isStandardTag(tag: PhotoTag | null): boolean {
  return tag !== null && STANDARD_TAGS.includes(tag);
}

export function findFirstMissingTag(takenTags: readonly (PhotoTag | null)[]): PhotoTag | null {
  return STANDARD_TAGS.find((tag) => !takenTags.includes(tag)) ?? null;
}
