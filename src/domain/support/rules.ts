export const MESSAGE_LENGTH = 2000;

/** How many pictures can be sent at once. Each becomes a message. */
export const PICTURES_AT_ONCE = 9;

/** A thread waits for an agent, has been answered by one, or is marked as done. */
export const THREAD_STATES = ['waiting', 'answered', 'done'] as const;
export type ThreadState = (typeof THREAD_STATES)[number];
