import { hash } from '@node-rs/argon2';

/** Argon2id with the library's defaults, which are OWASP's. Keyboards differ in how they compose ş or ğ. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}
