import { hash, randomBytes } from 'node:crypto';

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens and links are stored only as this, so a copy of the database signs nobody in. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
