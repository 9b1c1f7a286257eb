import type { Transporter } from 'nodemailer';

const thisMachine = ['localhost', '127.0.0.1', '[::1]'];
// Short enough that a send ends before its next attempt is due, and that a stop is not held up.
const timeouts = { dnsTimeout: 10_000, connectionTimeout: 10_000, greetingTimeout: 15_000, socketTimeout: 20_000 };

/** Mail that leaves this machine needs TLS, since an invitation's link is as good as a password. */
export async function openTransport(smtpUrl: string, from: string): Promise<Transporter> {
  const { createTransport } = await import('nodemailer');
  const { parseConnectionUrl } = await import('nodemailer/lib/shared');
  const encryption = thisMachine.includes(new URL(smtpUrl).hostname) ? { ignoreTLS: true } : { requireTLS: true };
  return createTransport(
    { ...timeouts, ...encryption, ...parseConnectionUrl(smtpUrl) },
    { from, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
}
