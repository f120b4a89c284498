export const REQUEST_LIMITS = {
  /** Holds the longest message even when every character is escaped as a surrogate pair. */
  jsonBytes: 100 * 1024,
  jsonDepth: 16,
  /** With no byte in either direction. A slow link that still moves is left alone. */
  silenceSeconds: 30,
  wholeRequestSeconds: 3600,
  /** For the requests in flight when the server is told to stop. */
  closingSeconds: 20,
} as const;
