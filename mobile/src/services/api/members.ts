import type { InviteMemberInput, Member, MemberList, UpdateMemberInput } from '@prepline/contract';

import type { SendRequest } from './httpClient';

export interface MembersApi {
  listMembers(): Promise<MemberList>;
  inviteMember(body: InviteMemberInput): Promise<Member>;
  updateMember(memberId: string, body: UpdateMemberInput): Promise<Member>;
  removeMember(memberId: string): Promise<void>;
  resendInvitation(memberId: string): Promise<void>;
}

export function createMembersApi(sendRequest: SendRequest): MembersApi {
  return {
    listMembers: () => sendRequest('GET', '/admin/members'),
    inviteMember: (body) => sendRequest('POST', '/admin/members', { body }),
    updateMember: (memberId, body) => sendRequest('PATCH', `/admin/members/${memberId}`, { body }),
    removeMember: (memberId) => sendRequest('DELETE', `/admin/members/${memberId}`),
    resendInvitation: (memberId) => sendRequest('POST', `/admin/members/${memberId}/invitation`),
  };
}
