export async function detectLanguage(text: string): Promise<string> {
  const { eld } = await import("eld/extrasmall");
  const { language } = eld.detect(text);
  return language === "no" || language === "" ? "nb" : language;
}
