import type { Actor, User } from '@prepline/contract';

export function getActor({ id, role, stations }: User): Actor {
  return { id, role, stationIds: stations.map((station) => station.id) };
}
