/** Keys may hold only ASCII letters, digits, `.`, `-` and `_`. */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, secret: string): Promise<void>;
  remove(key: string): Promise<void>;
}
