import { X509Certificate } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import { dirname, join } from 'node:path';
import { createSecureContext } from 'node:tls';

import { OperatorError } from '../operator-error';
import { publicUrlOf, type Settings } from '../settings';

export interface Certificate {
  cert: string;
  key: string;
}

const dayMs = 86_400_000;

export async function loadCertificate(settings: Settings): Promise<Certificate> {
  if (!settings.TLS_CERT || !settings.TLS_KEY) return localCertificate(settings);
  try {
    const certificate = {
      cert: await readFile(settings.TLS_CERT, 'utf8'),
      key: await readFile(settings.TLS_KEY, 'utf8'),
    };
    createSecureContext(certificate);
    return certificate;
  } catch (error) {
    throw new OperatorError(
      `TLS_CERT and TLS_KEY must name a PEM certificate and its key: ${(error as Error).message}`,
    );
  }
}

/** Self-signed, and kept, so that a browser or phone has to be told to trust it only once. */
async function localCertificate(settings: Settings): Promise<Certificate> {
  const folder = join(settings.DATA_DIR, 'tls');
  // The key and its certificate share a file, so that they are replaced together.
  const pairFile = join(folder, 'private.pem');
  const host = new URL(publicUrlOf(settings)).hostname.replace(/^\[|\]$/g, '');

  let pair = existsSync(pairFile) ? await readFile(pairFile, 'utf8') : undefined;
  if (!pair || !servesHost(new X509Certificate(pair), host)) {
    pair = await generatePair(host);
    await writeWhole(pairFile, pair);
    await writeWhole(join(folder, 'certificate.pem'), new X509Certificate(pair).toString());
  }
  return { cert: new X509Certificate(pair).toString(), key: pair };
}

function servesHost(certificate: X509Certificate, host: string): boolean {
  const named = isIP(host) ? certificate.checkIP(host) : certificate.checkHost(host);
  return named !== undefined && Date.parse(certificate.validTo) > Date.now() + 30 * dayMs;
}

async function generatePair(host: string): Promise<string> {
  const { generate } = await import('selfsigned');
  const names = [...new Set([host, 'localhost', '127.0.0.1', '::1'])];
  const pems = await generate([{ name: 'commonName', value: 'hr-approval' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notBeforeDate: new Date(Date.now() - dayMs),
    // Apple's systems refuse a certificate that lasts longer than 825 days.
    notAfterDate: new Date(Date.now() + 800 * dayMs),
    extensions: [
      { name: 'basicConstraints', cA: false },
      { name: 'extKeyUsage', serverAuth: true },
      {
        name: 'subjectAltName',
        altNames: names.map((name) => (isIP(name) ? { type: 7, ip: name } : { type: 2, value: name })),
      },
    ],
  });
  return `${pems.private.trim()}\n${pems.cert.trim()}\n`;
}

export async function writeWhole(path: string, text: string): Promise<void> {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  const unfinished = `${path}.${process.pid}`;
  await writeFile(unfinished, text, { mode: 0o600, flush: true });
  await rename(unfinished, path);
}
