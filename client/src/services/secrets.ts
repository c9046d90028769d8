export interface SecretStore {
  /** Null if `key` is absent. Rejects if the store cannot be read. */
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
