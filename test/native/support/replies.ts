import { jest } from '@jest/globals';
import { CodedError } from '@/src/domain/errors';
import { renderApp } from './renderApp';

/** The app with a fixed reply for some endpoints. The others are unreachable. */
export async function renderWithReplies(replies, options) {
  const app = await renderApp(options);
  const call = jest
    .spyOn(app.account.api, 'call')
    .mockImplementation(async (key) => replies[key] ?? Promise.reject(new CodedError('common.offline')));
  return { ...app, sentTo: (wanted) => call.mock.calls.find(([key]) => key === wanted)?.[1] };
}
