/** Longest texts, in code points. */
export const TEXT_LIMITS = {
  email: 254,
  reference: 100,
  title: 200,
  product: 200,
  shopName: 200,
  description: 5000,
  message: 5000,
  note: 5000,
} as const;

export const PHOTO_LIMITS = {
  perMessage: 10,
  longSide: 2048,
  jpegQuality: 0.8,
  bytes: 10 * 1024 * 1024,
  pixels: 64_000_000,
  stagedPerOwner: 200,
  stagedDays: 7,
} as const;

export const CODE_LIMITS = {
  digits: 6,
  validSeconds: 600,
  resendWaitSeconds: 60,
  /** One code and five resends. */
  perHour: 6,
  guesses: 5,
} as const;
