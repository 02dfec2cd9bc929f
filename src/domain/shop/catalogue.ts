export const categories = ['compasses', 'survey', 'culture'] as const;
export type Category = (typeof categories)[number];
