import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto';

import { invalidField, Refusal, type Endpoint } from '@hr-approval/core';
import type { FastifyRequest } from 'fastify';

import type { Replay } from '../db/database';

const maxKeyLength = 255;
const cipher = 'aes-256-gcm';
const nonceLength = 12;
const tagLength = 16;

/**
 * A request's `Idempotency-Key`. The first reply can hold an invitation link, so it is stored encrypted under the
 * key, which itself is stored only as a hash.
 */
export class IdempotencyKey {
  readonly replayId: string;
  private readonly secret: Buffer;

  private constructor(
    private readonly key: string,
    route: string,
  ) {
    this.replayId = hash('sha256', `id ${route} ${key}`, 'base64url');
    this.secret = hash('sha256', `secret ${route} ${key}`, 'buffer');
  }

  static of(endpoint: Endpoint, request: FastifyRequest): IdempotencyKey | undefined {
    const key = request.headers['idempotency-key'];
    if (typeof key !== 'string' || key === '') return undefined;
    return new IdempotencyKey(key, JSON.stringify([endpoint.method, endpoint.path, request.params]));
  }

  /** Runs `work` for the first request with this key, and gives its JSON to the later ones. */
  async once(replay: Replay, input: unknown, work: () => Promise<string>): Promise<string> {
    if (this.key.length > maxKeyLength) throw invalidField('Idempotency-Key', `At most ${maxKeyLength} characters`);
    const fingerprint = hash('sha256', JSON.stringify(input), 'base64url');
    if (replay.sealedReply) {
      const stored = this.unseal(replay.sealedReply);
      if (stored.startsWith(fingerprint)) return stored.slice(fingerprint.length);
      throw new Refusal('idempotency_mismatch', 'This Idempotency-Key was used with a different request.');
    }
    const json = await work();
    replay.keep(this.seal(fingerprint + json));
    return json;
  }

  private seal(text: string): Buffer {
    const nonce = randomBytes(nonceLength);
    const sealer = createCipheriv(cipher, this.secret, nonce);
    return Buffer.concat([nonce, sealer.update(text), sealer.final(), sealer.getAuthTag()]);
  }

  private unseal(sealed: Buffer): string {
    const opener = createDecipheriv(cipher, this.secret, sealed.subarray(0, nonceLength));
    opener.setAuthTag(sealed.subarray(-tagLength));
    return Buffer.concat([opener.update(sealed.subarray(nonceLength, -tagLength)), opener.final()]).toString();
  }
}
