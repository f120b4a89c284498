type Texts = { [key: string]: string | Texts };
type SameKeys<English> = { [Key in keyof English]: English[Key] extends string ? string : SameKeys<English[Key]> };

/** One area's texts. A key that either language lacks fails the type check. */
export function bothLanguages<const English extends Texts>(
  en: English,
  nb: NoInfer<SameKeys<English>>,
): { en: English; nb: SameKeys<English> } {
  return { en, nb };
}
