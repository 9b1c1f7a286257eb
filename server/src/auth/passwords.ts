import { hash, verify } from '@node-rs/argon2';

import { newSecret } from './secrets';

export const passwordLength = { min: 8, max: 200 };

// Keyboards differ in how they compose ş or ğ.
const normalise = (password: string): string => password.normalize('NFKC');

/** Argon2id with the library's defaults, which are OWASP's. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalise(password));
}

let decoy: Promise<string> | undefined;

/** Takes as long without a hash as with one, so that timing does not tell which logins exist. */
export async function passwordMatches(password: string, passwordHash: string | null | undefined): Promise<boolean> {
  return verify(passwordHash ?? (await (decoy ??= hashPassword(newSecret()))), normalise(password));
}
