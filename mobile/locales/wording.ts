/** The same keys as the English text of a feature, each with a sentence of its own. */
export type Wording<English> = { [Key in keyof English]: English[Key] extends string ? string : Wording<English[Key]> };
