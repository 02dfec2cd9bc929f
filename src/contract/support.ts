import { z } from 'zod';
import { MESSAGE_LENGTH, THREAD_STATES } from '@/src/domain/support/rules';
import { userSchema } from './auth';
import { doneSchema, idParamsSchema, idSchema, instantSchema, pageSchema, textSchema } from './common';
import type { EndpointTable } from './endpoint';
import { imageRefSchema } from './images';
import { listQuerySchema } from './staff';

const numberSchema = z.int32().nonnegative();

export const supportMessageSchema = z.object({
  id: idSchema,
  threadUserId: idSchema,
  /** Its place in the thread, from 1 and without gaps. */
  number: numberSchema,
  fromAgent: z.boolean(),
  text: z.string(),
  image: imageRefSchema.nullable(),
  sentAt: instantSchema,
});
export type SupportMessage = z.infer<typeof supportMessageSchema>;

const messageFieldsSchema = z
  .object({ text: textSchema(MESSAGE_LENGTH), image: imageRefSchema.nullable() })
  .refine(({ text, image }) => text !== '' || image !== null, 'common.empty');
export type MessageFields = z.infer<typeof messageFieldsSchema>;

const boundSchema = z.coerce.number<number>().pipe(numberSchema).optional();
const rangeSchema = z.object({ after: boundSchema, before: boundSchema });
export type MessageRange = z.infer<typeof rangeSchema>;

const stretchSchema = z.object({
  /** Oldest first. */
  messages: z.array(supportMessageSchema),
  /** Whether the range holds more than these. */
  more: z.boolean(),
});
export type Stretch = z.infer<typeof stretchSchema>;

const seenSchema = z.object({ upTo: numberSchema });
const countSchema = z.object({ count: z.int() });

const threadSchema = z.object({
  user: userSchema.pick({ id: true, nickname: true, avatar: true, phone: true }),
  state: z.enum(THREAD_STATES),
  /** When it came into this state. */
  since: instantSchema,
  /** The user's messages that no agent has seen. */
  unread: z.int(),
  last: supportMessageSchema.pick({ fromAgent: true, text: true }),
});
export type SupportThread = z.infer<typeof threadSchema>;

const RANGE = 'those that follow `after`, or else the newest before `before`';

export const supportEndpoints = {
  'GET /support/messages': {
    summary: `Messages of the caller's thread: ${RANGE}`,
    query: rangeSchema,
    reply: stretchSchema,
  },
  'PUT /support/messages/:messageId': {
    summary: "Write to support under an id of the caller's making. Repeating it changes nothing",
    params: z.object({ messageId: idSchema }),
    body: messageFieldsSchema,
    reply: supportMessageSchema,
  },
  'POST /support/read': { summary: 'Mark replies as read', body: seenSchema, reply: doneSchema },
  'GET /support/unread': { summary: 'How many replies the caller has not read', reply: countSchema },
  'GET /staff/threads': {
    summary:
      'Waiting threads, the longest waiting first, or others, the latest first. A search covers every state',
    access: 'staff',
    query: listQuerySchema.extend({ state: z.enum(THREAD_STATES).default('waiting') }),
    reply: pageSchema(threadSchema),
  },
  'GET /staff/waiting-count': {
    summary: 'How many threads wait for an answer',
    access: 'staff',
    reply: countSchema,
  },
  'GET /staff/threads/:id': {
    summary: 'The thread of the user with this id',
    access: 'staff',
    params: idParamsSchema,
    reply: threadSchema,
  },
  'GET /staff/threads/:id/messages': {
    summary: `Messages of a user's thread: ${RANGE}`,
    access: 'staff',
    params: idParamsSchema,
    query: rangeSchema,
    reply: stretchSchema,
  },
  'PUT /staff/threads/:id/messages/:messageId': {
    summary: 'Answer a user. Repeating it changes nothing',
    access: 'staff',
    params: idParamsSchema.extend({ messageId: idSchema }),
    body: messageFieldsSchema,
    reply: supportMessageSchema,
  },
  'POST /staff/threads/:id/read': {
    summary: "Mark a user's messages as read",
    access: 'staff',
    params: idParamsSchema,
    body: seenSchema,
    reply: doneSchema,
  },
  'POST /staff/threads/:id/done': {
    summary: 'Mark a thread as done, unless it has grown past `upTo`',
    access: 'staff',
    params: idParamsSchema,
    body: seenSchema,
    reply: doneSchema,
  },
} satisfies EndpointTable;

export const supportErrors = { 'support.new_message': 409 } as const;
