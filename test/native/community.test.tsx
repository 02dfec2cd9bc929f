import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithReplies } from './support/replies';

const NOW = new Date().toISOString();
const author = { nickname: 'Ziwu KLMN', avatar: null, staff: false };
const post = {
  id: randomUUID(),
  authorId: randomUUID(),
  author,
  text: 'The gate faces south',
  images: [],
  status: 'visible',
  commentCount: 0,
  createdAt: NOW,
};
const message = {
  id: randomUUID(),
  number: 1,
  fromAgent: false,
  text: 'No fix today',
  image: null,
  sentAt: NOW,
};
const thread = {
  user: { ...author, id: post.authorId, phone: '+8613700000001' },
  state: 'waiting',
  since: NOW,
  unread: 1,
  last: message,
};

const replies = {
  'GET /posts': { items: [post], next: null },
  'GET /posts/:id': post,
  'GET /posts/:id/comments': { items: [], next: null },
  'PUT /posts/:id': post,
  'POST /reports': {},
  'GET /support/messages': { messages: [], more: false },
  'GET /staff/threads': { items: [thread], next: null },
  'GET /staff/threads/:id': thread,
  'GET /staff/threads/:id/messages': { messages: [message], more: false },
  'POST /staff/threads/:id/read': {},
  'POST /staff/threads/:id/done': {},
};

const press = async (text) => fireEvent.press(await screen.findByText(text));
const tap = async (label) => fireEvent.press(await screen.findByLabelText(label));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('a user reports a post, writes one, and keeps a comment that could not be sent', async () => {
  const { open, sentTo } = await renderWithReplies(replies);
  await open('community');
  await tap('Post options');
  await press('Report');
  await press('Private information');
  await press('Send report');
  await waitFor(() =>
    expect(sentTo('POST /reports')?.body).toMatchObject({ id: post.id, reason: 'privacy' }),
  );

  await press('New post');
  await type('Your post', '子山午向 🧭');
  expect(screen.getByText('6 / 2000')).toBeOnTheScreen();
  await press('Post');
  await press(post.text);
  expect(sentTo('PUT /posts/:id').body).toEqual({ text: '子山午向 🧭', images: [] });

  await type('Write a comment', 'By compass?');
  await tap('Send');
  expect(await screen.findByText('Retry')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('By compass?')).toBeOnTheScreen();
});

test('a message fails in its bubble, and an agent closes a thread on a phone', async () => {
  const { open, sentTo } = await renderWithReplies(replies, { staff: true });
  await open('support');
  await type('Write a message', 'Hello');
  await tap('Send');
  expect(await screen.findByText('Not sent')).toBeOnTheScreen();

  await open('staff/support');
  await press(author.nickname);
  await waitFor(() => expect(sentTo('POST /staff/threads/:id/read')).toBeDefined());
  await tap('Mark as done');
  expect(await screen.findByLabelText('Search by nickname or phone')).toBeOnTheScreen();
  expect(sentTo('POST /staff/threads/:id/done')).toEqual({
    params: { id: post.authorId },
    body: { upTo: 1 },
  });
});
