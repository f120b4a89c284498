const NORWEGIAN = "nb";
const NEIGHBOURS = ["da", "sv"];
/** The detector's codes that LibreTranslate spells otherwise. */
const ENGINE_CODES: Record<string, string> = { zh: "zh-Hans" };
/** How far a language must outscore Norwegian, on the detector's scale of 0 to 1. */
const CLEAR_LEAD = 0.05;
/** Below this many characters, Danish and Swedish cannot be told from Norwegian. */
const SHORT_TEXT = 40;

/**
 * The language of a message. LibreTranslate's own detector takes Norwegian for Danish, and every detector fails on
 * "Takk!". The shops are Norwegian, so what is doubtful is Norwegian.
 */
export async function detectLanguage(text: string): Promise<string> {
  const { eld } = await import("eld/extrasmall");
  eld.enableTextCleanup(true);
  const { language, getScores, isReliable } = eld.detect(text);
  const scores = getScores();
  const leads = (scores[language] ?? 0) - (scores.no ?? 0) >= CLEAR_LEAD;
  // A word or two is never reliable, but is believed where it is in another alphabet.
  const believable = isReliable() || !/\p{Script=Latin}/u.test(text);
  const shortNeighbour = NEIGHBOURS.includes(language) && text.length < SHORT_TEXT;
  return leads && believable && !shortNeighbour ? (ENGINE_CODES[language] ?? language) : NORWEGIAN;
}
