import type { Page } from '@hr-approval/core';

/** A value that is already JSON, so that one sent again and again is serialised once. */
export class Encoded<T> {
  declare private readonly value: T;

  private constructor(readonly json: Buffer) {}

  static of<T>(value: T): Encoded<T> {
    return new Encoded(Buffer.from(JSON.stringify(value)));
  }

  static page<T>({ items, nextCursor }: Page<Encoded<T>>): Encoded<Page<T>> {
    const parts: Buffer[] = [opening];
    for (const { json } of items) parts.push(...(parts.length > 1 ? [comma, json] : [json]));
    return new Encoded(Buffer.concat([...parts, Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`)]));
  }
}

const opening = Buffer.from('{"items":[');
const comma = Buffer.from(',');
