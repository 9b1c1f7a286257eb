import type { Endpoint, EndpointResult } from '@hr-approval/core';

import { type ApiInput, endpointUrl, withAccessToken } from './api';
import { ApiFailure, failureOfReply, failureWithCode } from './api-failure';
import { appendFile } from './device-files';
import type { LocalFile } from './local-file';

interface TransferOptions {
  idempotencyKey?: string;
  /** From 0 to 1, while the request is being sent. */
  onProgress?(sent: number): void;
  /** How long the server may work once it has the whole request. */
  replyTimeoutMs?: number;
  signal?: AbortSignal;
}

/** A large file on a slow line takes long, so only a transfer that stands still is given up. */
const stallMs = 30_000;
/** Stated, so that no shorter default of the phone's own applies. */
const longestMs = 30 * 60_000;

// `fetch` reports no progress, and on a phone it cannot send a file from the disk.
function exchange(method: string, url: string, body: FormData | null, options: TransferOptions): Promise<ArrayBuffer> {
  const { idempotencyKey, onProgress, replyTimeoutMs = stallMs, signal } = options;
  return withAccessToken((token) => {
    const request = new XMLHttpRequest();
    const abort = (): void => request.abort();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const allow = (ms: number): void => {
      clearTimeout(timer);
      timer = setTimeout(abort, ms);
    };
    return new Promise<ArrayBuffer>((resolve, reject) => {
      if (signal?.aborted) return reject(new ApiFailure('timeout'));
      request.open(method, url);
      request.responseType = 'arraybuffer';
      request.timeout = longestMs;
      request.setRequestHeader('Authorization', `Bearer ${token}`);
      if (idempotencyKey) request.setRequestHeader('Idempotency-Key', idempotencyKey);
      request.upload.onprogress = ({ loaded, total }) => {
        allow(loaded < total ? stallMs : replyTimeoutMs);
        if (total > 0) onProgress?.(loaded / total);
      };
      request.onprogress = () => allow(stallMs);
      request.onerror = () => reject(new ApiFailure('unreachable'));
      request.onabort = request.ontimeout = () => reject(new ApiFailure('timeout'));
      request.onload = () => {
        const { status, response } = request;
        if (status < 300) resolve(response);
        else reject(failureOfReply(status, new TextDecoder().decode(response ?? undefined)));
      };
      signal?.addEventListener('abort', abort);
      allow(stallMs);
      request.send(body);
    }).finally(() => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    });
  });
}

export async function uploadFile<E extends Endpoint & { upload: true }>(
  endpoint: E,
  input: ApiInput<E>,
  file: LocalFile,
  options: TransferOptions & { fields?: Record<string, string> },
): Promise<EndpointResult<E>> {
  const form = new FormData();
  // Phones percent-encode the file's own name, so it travels as a field too.
  for (const [field, value] of Object.entries({ ...options.fields, name: file.name })) form.append(field, value);
  await appendFile(form, file);
  const reply = await exchange(endpoint.method, endpointUrl(endpoint, input), form, options);
  try {
    return JSON.parse(new TextDecoder().decode(reply));
  } catch {
    throw failureWithCode('unavailable', 'The reply is not JSON.');
  }
}

export function downloadBytes<E extends Endpoint & { produces: string }>(
  endpoint: E,
  input: ApiInput<E>,
): Promise<ArrayBuffer> {
  return exchange(endpoint.method, endpointUrl(endpoint, input), null, {});
}
