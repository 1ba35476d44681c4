import { randomUUID } from 'node:crypto';

import { inviteMemberSchema, type Member, updateMemberSchema, type User } from '@prepline/contract';

import { toActor } from '../orderChanges';
import type { Routes } from '../route';
import { ApiError, getById, removeById, type ServerState } from '../state';
import { getStations } from './facilities';

function toMember(state: ServerState, user: User): Member {
  const { id, displayName, email, role } = user;
  const stationIds = [...toActor(user).stationIds];
  const hasSignedIn = [...state.userIdsByRefreshToken.values()].includes(id);

  return { id, displayName, email, role, stationIds, hasSignedIn };
}

function assignStations(state: ServerState, user: User, stationIds: string[]): void {
  user.stations = stationIds.map((stationId) => getById(getStations(state), stationId));
  state.revision += 1;
  state.visibilityRevision = state.revision;
}

export const memberRoutes: Routes = {
  'GET /admin/members': ({ state }) => ({
    members: state.users.map((user) => toMember(state, user)),
  }),

  'POST /admin/members'({ state, user, body }): Member {
    const { stationIds, ...fields } = inviteMemberSchema.parse(body);
    if (state.users.some(({ email }) => email === fields.email)) throw new ApiError('duplicate');

    const member = {
      ...user,
      ...fields,
      id: randomUUID(),
      notifyEnabled: true,
      hasPassword: false,
    };
    assignStations(state, member, stationIds);
    state.users.push(member);
    return toMember(state, member);
  },

  'PATCH /admin/members/:id'({ state, params, body }): Member {
    const { stationIds, ...fields } = updateMemberSchema.parse(body);
    const member = Object.assign(getById(state.users, params.id), fields);

    if (stationIds) assignStations(state, member, stationIds);
    return toMember(state, member);
  },

  'DELETE /admin/members/:id'({ state, params }) {
    const hasOtherCoordinator = state.users.some(
      ({ id, role }) => role === 'coordinator' && id !== params.id,
    );

    if (!hasOtherCoordinator) throw new ApiError('in_use', { reason: 'last_coordinator' });
    removeById(state.users, params.id);
  },
};
