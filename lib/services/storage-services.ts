/** A rejected read says nothing about whether the key exists. */
export interface SecureStorage {
  /** `key` consists of letters, digits, `.`, `-` and `_`. */
  getItem(key: string): Promise<string | null>;
  /** `value` must stay under 2 KB. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** `value` must stay under 2 MB, the largest row that Android can read back. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** One flat directory that the OS does not purge. */
export interface FileStorage {
  /** Null when the file does not exist. */
  readFile(name: string): Promise<Uint8Array | null>;
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  /** Resolves also when the file does not exist. */
  deleteFile(name: string): Promise<void>;
  listFiles(): Promise<string[]>;
}

export interface CryptoService {
  generateUuid(): string;
  generateRandomBytes(byteCount: number): Uint8Array;
  /** AES-256-GCM with a 32-byte `key`. Returns nonce, ciphertext and tag, concatenated. */
  encryptBytes(key: Uint8Array, plaintext: Uint8Array): Promise<Uint8Array>;
  /** Rejects when `key` is wrong or `sealedBytes` was altered. */
  decryptBytes(key: Uint8Array, sealedBytes: Uint8Array): Promise<Uint8Array>;
}
