import * as z from 'zod';

import { MAX_MEMBER_STATION_COUNT, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../limits';
import { ROLES } from '../rules/permissions';
import { stationSummarySchema } from './facility';
import { emailInputSchema, idSchema, nameInputSchema } from './fields';

const personSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
});

/** Response of `GET /me` and `PATCH /me`. */
export const userSchema = personSchema.extend({
  dealerId: idSchema,
  notifyEnabled: z.boolean(),
  hasPassword: z.boolean(),
  dealer: z.object({ id: idSchema, name: z.string() }),
  stations: z.array(stationSummarySchema),
});
export type User = z.infer<typeof userSchema>;

/** Body of `PATCH /me`. */
export const updateProfileSchema = z.object({
  displayName: nameInputSchema.optional(),
  notifyEnabled: z.boolean().optional(),
});
export type UpdateProfileInput = z.infer<typeof updateProfileSchema>;

/** Body of `PUT /me/password`. */
export const setPasswordSchema = z.object({
  password: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH),
  currentPassword: z.string().max(MAX_PASSWORD_LENGTH).optional(),
});
export type SetPasswordInput = z.infer<typeof setPasswordSchema>;

export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

/** Body of `PUT /me/push-token`. */
export const pushTokenSchema = z.object({
  token: z
    .string()
    .max(1_024)
    .regex(/^[!-~]+$/),
  platform: z.enum(PUSH_PLATFORMS),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

export const memberSchema = personSchema.extend({
  stationIds: z.array(idSchema),
  /** False while the invitation is unanswered; `POST /admin/members/:id/invitation` resends it. */
  hasSignedIn: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

/** Response of `GET /admin/members`. */
export const memberListSchema = z.object({ members: z.array(memberSchema) });
export type MemberList = z.infer<typeof memberListSchema>;

/** Body of `POST /admin/members`. */
export const inviteMemberSchema = z.object({
  email: emailInputSchema,
  displayName: nameInputSchema,
  role: z.enum(ROLES),
  stationIds: z.array(idSchema).max(MAX_MEMBER_STATION_COUNT),
});
export type InviteMemberInput = z.infer<typeof inviteMemberSchema>;

/** Body of `PATCH /admin/members/:id`. `email` can change only until the member first signs in. */
export const updateMemberSchema = inviteMemberSchema.partial();
export type UpdateMemberInput = z.infer<typeof updateMemberSchema>;
