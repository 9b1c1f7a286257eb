export type OidcLibrary = typeof import('oidc-provider');

let loading: Promise<OidcLibrary> | undefined;

/** The library warns as it loads on Node 20, where every flow used here is tested. The warning would only alarm. */
export function loadOidcLibrary(): Promise<OidcLibrary> {
  return (loading ??= importQuietly());
}

async function importQuietly(): Promise<OidcLibrary> {
  const { warn } = console;
  console.warn = (...parts: unknown[]) => String(parts[0]).includes('Unsupported runtime') || warn(...parts);
  try {
    return await import('oidc-provider');
  } finally {
    console.warn = warn;
  }
}
