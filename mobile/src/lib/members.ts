import type { Facility, InviteMemberInput, Member, UpdateMemberInput } from '@prepline/contract';

function normalizeSearchText(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Matches a part of the name or the address, whatever its case and accents. */
export function searchMembers(members: Member[], searchText: string): Member[] {
  const query = normalizeSearchText(searchText);

  return members.filter(({ displayName, email }) =>
    [displayName, email].some((text) => normalizeSearchText(text).includes(query)),
  );
}

/** Adds the facility to a name that another facility also uses. */
export function getStationNames(facilities: Facility[], stationIds: string[]): string[] {
  const stations = facilities.flatMap((facility) => facility.stations);

  return stations
    .filter(({ id }) => stationIds.includes(id))
    .map(({ id, name, facilityName }) => {
      const isAmbiguous = stations.some((other) => other.name === name && other.id !== id);
      return isAmbiguous ? `${name} (${facilityName})` : name;
    });
}

/** Leaves out unchanged fields, so that a save does not undo another coordinator's change. */
export function getMemberChanges(
  previous: InviteMemberInput,
  next: InviteMemberInput,
): UpdateMemberInput {
  const hasSameStations =
    previous.stationIds.length === next.stationIds.length &&
    previous.stationIds.every((id) => next.stationIds.includes(id));

  return {
    ...(next.displayName !== previous.displayName && { displayName: next.displayName }),
    ...(next.email !== previous.email && { email: next.email }),
    ...(next.role !== previous.role && { role: next.role }),
    ...(!hasSameStations && { stationIds: next.stationIds }),
  };
}
