/**
 * Folds text for matching: case, spacing, accents and Turkish letter forms are ignored, so `isik` finds `IŞIK`.
 * It never consults the device's language.
 */
export function searchKey(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().replace(/ı/g, 'i').replace(/\s+/g, ' ').trim();
}

// `~` sorts after every letter, which puts ç after all of c. Dotless ı comes just before i.
const turkishOrder: Record<string, string> = { ç: 'c~', ğ: 'g~', ı: 'h~', I: 'h~', İ: 'i', ö: 'o~', ş: 's~', ü: 'u~' };

/** A key whose byte order is Turkish alphabetical order, since the embedded database has no Turkish collation. */
export function sortKey(text: string): string {
  const letters = [...text.normalize('NFC')];
  return searchKey(
    letters.map((letter) => turkishOrder[letter] ?? turkishOrder[letter.toLowerCase()] ?? letter).join(''),
  );
}
