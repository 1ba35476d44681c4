import {
  markNoticesReadSchema,
  type NoticePage,
  pushTokenSchema,
  setPasswordSchema,
  updateProfileSchema,
} from '@prepline/contract';

import type { Routes } from '../route';

export const profileRoutes: Routes = {
  'GET /me': ({ user }) => user,

  'PATCH /me': ({ user, body }) => Object.assign(user, updateProfileSchema.parse(body)),

  'PUT /me/password'({ user, body }) {
    setPasswordSchema.parse(body);
    user.hasPassword = true;
  },

  'PUT /me/push-token'({ state, body }) {
    state.pushTokens.push(pushTokenSchema.parse(body));
  },

  'GET /notices'({ state, user }): NoticePage {
    const notices = state.notices.filter((notice) => notice.userId === user.id);
    const unreadCount = notices.filter((notice) => !notice.read).length;

    return { notices, unreadCount, nextCursor: null };
  },

  'POST /notices/read'({ state, user, body }) {
    const { noticeIds } = markNoticesReadSchema.parse(body);

    for (const notice of state.notices) {
      if (notice.userId === user.id && (noticeIds?.includes(notice.id) ?? true)) notice.read = true;
    }
  },
};
