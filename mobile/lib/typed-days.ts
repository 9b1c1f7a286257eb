/** "5", "5.5" or "5,5". Undefined when nothing is typed, and NaN for anything else. */
export function parseDays(text: string): number | undefined {
  const typed = text.trim();
  if (typed === '') return undefined;
  return /^\d+([.,]\d{0,2})?$/.test(typed) ? Number(typed.replace(',', '.')) : NaN;
}
