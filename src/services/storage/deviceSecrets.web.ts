import type { SecretStore } from './secretStore';

/** A browser has no secure store, so only the sign-in token is ever put here. */
export const deviceSecrets: SecretStore = {
  get: async (key) => localStorage.getItem(`secret/${key}`),
  set: async (key, secret) => localStorage.setItem(`secret/${key}`, secret),
  remove: async (key) => localStorage.removeItem(`secret/${key}`),
};
