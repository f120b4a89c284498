/** Where photos are kept. */
export type Storage = {
  /** Resolves once the bytes would survive a power cut. */
  put: (key: string, bytes: Uint8Array) => Promise<void>;
  get: (key: string) => Promise<Uint8Array | null>;
  /** Removing what is not there succeeds. */
  remove: (key: string) => Promise<void>;
};
