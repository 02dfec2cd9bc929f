import { z } from 'zod';
import {
  COMMENT_LENGTH,
  COMMENTS_COUNTED,
  POST_IMAGES,
  POST_LENGTH,
  REPORT_NOTE_LENGTH,
  REPORT_REASONS,
} from '@/src/domain/community/rules';
import { userSchema } from './auth';
import { doneSchema, idParamsSchema, idSchema, instantSchema, pageSchema, textSchema } from './common';
import type { EndpointTable } from './endpoint';
import { imageRefSchema } from './images';
import { listQuerySchema } from './staff';

const cursorSchema = listQuerySchema.pick({ cursor: true });

/** All that one user learns of another. */
const authorSchema = userSchema.pick({ nickname: true, avatar: true, staff: true });
const blockedAuthorSchema = authorSchema.extend({ id: idSchema });
export type BlockedAuthor = z.infer<typeof blockedAuthorSchema>;

/** What posts and comments have in common. */
const writingSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  author: authorSchema,
  text: z.string(),
  /** Hidden means under review. Other users are sent only what is visible. */
  status: z.enum(['visible', 'hidden', 'removed']),
  createdAt: instantSchema,
});
export type Writing = z.infer<typeof writingSchema>;

export const postSchema = writingSchema.extend({
  images: z.array(imageRefSchema),
  commentCount: z.int().max(COMMENTS_COUNTED),
});
export type Post = z.infer<typeof postSchema>;

export const commentSchema = writingSchema.extend({ postId: idSchema });
export type Comment = z.infer<typeof commentSchema>;

export const postFieldsSchema = z
  .object({ text: textSchema(POST_LENGTH), images: z.array(imageRefSchema).max(POST_IMAGES) })
  .refine(({ text, images }) => text !== '' || images.length > 0, 'common.empty');
export type PostFields = z.infer<typeof postFieldsSchema>;

const commentFieldsSchema = z.object({ postId: idSchema, text: textSchema(COMMENT_LENGTH).min(1) });
export type CommentFields = z.infer<typeof commentFieldsSchema>;

/** Names a post or a comment. */
const subjectSchema = z.object({ kind: z.enum(['post', 'comment']), id: idSchema });
export type Subject = z.infer<typeof subjectSchema>;

export const complaintSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  note: textSchema(REPORT_NOTE_LENGTH).default(''),
});
export type Complaint = z.infer<typeof complaintSchema>;

const reportedSchema = writingSchema.extend({
  ...subjectSchema.shape,
  images: z.array(imageRefSchema),
  reports: z.array(z.object({ reason: z.enum(REPORT_REASONS), note: z.string() })),
  reportedAt: instantSchema,
});
export type Reported = z.infer<typeof reportedSchema>;

const reviewQueueSchema = z.enum(['hidden', 'visible']);
export type ReviewQueue = z.infer<typeof reviewQueueSchema>;

const rulingSchema = z.enum(['restore', 'remove']);
export type Ruling = z.infer<typeof rulingSchema>;

export const communityEndpoints = {
  'GET /posts': {
    summary: "The feed, or the caller's own posts, newest first",
    query: cursorSchema.extend({ scope: z.enum(['all', 'own']).default('all') }),
    reply: pageSchema(postSchema),
  },
  'GET /posts/:id': { summary: 'One post', params: idParamsSchema, reply: postSchema },
  'PUT /posts/:id': {
    summary: "Publish a post under an id of the caller's making. Repeating it changes nothing",
    params: idParamsSchema,
    body: postFieldsSchema,
    reply: postSchema,
  },
  'DELETE /posts/:id': {
    summary: "Delete one of the caller's posts, with its pictures and comments",
    params: idParamsSchema,
    reply: doneSchema,
  },
  'GET /posts/:id/comments': {
    summary: "A post's comments, newest first",
    params: idParamsSchema,
    query: cursorSchema,
    reply: pageSchema(commentSchema),
  },
  'PUT /comments/:id': {
    summary: "Comment under an id of the caller's making. Repeating it changes nothing",
    params: idParamsSchema,
    body: commentFieldsSchema,
    reply: commentSchema,
  },
  'DELETE /comments/:id': {
    summary: "Delete one of the caller's comments",
    params: idParamsSchema,
    reply: doneSchema,
  },
  'POST /reports': {
    summary: "Report a post or comment. Only a person's first report of it counts",
    body: subjectSchema.extend(complaintSchema.shape),
    reply: doneSchema,
  },
  'GET /blocks': {
    summary: 'The authors whom the caller has blocked',
    query: cursorSchema,
    reply: pageSchema(blockedAuthorSchema),
  },
  'PUT /blocks/:id': { summary: 'Block an author', params: idParamsSchema, reply: doneSchema },
  'DELETE /blocks/:id': { summary: 'Unblock an author', params: idParamsSchema, reply: doneSchema },
  'GET /staff/reports': {
    summary: 'Posts and comments with open reports, the longest waiting first',
    access: 'staff',
    query: cursorSchema.extend({ status: reviewQueueSchema.default('hidden') }),
    reply: pageSchema(reportedSchema),
  },
  'GET /staff/report-counts': {
    summary: 'How many hidden and how many visible posts and comments have open reports',
    access: 'staff',
    reply: z.record(reviewQueueSchema, z.int()),
  },
  'POST /staff/rulings': {
    summary: 'Restore or remove a post or comment, and close its reports',
    access: 'staff',
    body: subjectSchema.extend({ ruling: rulingSchema }),
    reply: doneSchema,
  },
} satisfies EndpointTable;

export const communityErrors = {
  'community.oneself': 400,
  'community.comments_closed': 403,
  'community.sent_already': 409,
  'community.removed_already': 409,
} as const;
