export type Contract = typeof import('@/src/contract');

/** The app's one way to the schemas, so that zod is a chunk of its own on the web. */
export function loadContract(): Promise<Contract> {
  return import('@/src/contract');
}
