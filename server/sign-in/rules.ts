/** Lifetimes and limits that only the server needs. The app's share is `CODE_LIMITS` in the contract. */
export const SIGN_IN_RULES = {
  requestWindowSeconds: 3600,
  /** After this many wrong guesses in `counterSeconds`, a new code allows one guess and ends the code before it. */
  wrongGuessesBeforeCaution: 30,
  counterSeconds: 24 * 3600,
  accessTokenSeconds: 15 * 60,
  sessionSeconds: 90 * 24 * 3600,
} as const;
