import * as z from 'zod';

import { cursorInputSchema, idSchema, timestampSchema } from './fields';

export const NOTICE_KINDS = ['bookable', 'ready'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export const PUSH_CHANNEL_ID = 'orders';

export const noticeSchema = z.object({
  id: idSchema,
  userId: idSchema,
  workOrderId: idSchema,
  kind: z.enum(NOTICE_KINDS),
  /** Names the car: "ABC123 can be booked" or "ABC123 is ready to start". */
  title: z.string(),
  /** Names the work: "Timing belt · Workshop". */
  body: z.string(),
  read: z.boolean(),
  at: timestampSchema,
});
export type Notice = z.infer<typeof noticeSchema>;

/** Query of `GET /notices`. */
export const noticeQuerySchema = z.object({ cursor: cursorInputSchema.optional() });

/** Response of `GET /notices`, newest first. */
export const noticePageSchema = z.object({
  notices: z.array(noticeSchema),
  unreadCount: z.int(),
  nextCursor: z.string().nullable(),
});
export type NoticePage = z.infer<typeof noticePageSchema>;

/** Body of `POST /notices/read`. Without `noticeIds`, every notice is marked. */
export const markNoticesReadSchema = z.object({ noticeIds: z.array(idSchema).max(500).optional() });
export type MarkNoticesReadInput = z.infer<typeof markNoticesReadSchema>;

/** The data that a push carries to the app. */
export const pushDataSchema = z.object({ orderId: idSchema, noticeId: idSchema });
export type PushData = z.infer<typeof pushDataSchema>;
