import { hash, randomBytes } from 'node:crypto';

import { oidcClients, oidcPaths, oidcScopes } from '@hr-approval/core';

import type { Fetch } from './client';

export interface Tokens {
  access_token: string;
  refresh_token: string;
}

/** As much of a browser as the hosted pages need: cookies, forms, and redirects up to the one back to the app. */
export function createBrowser(fetch: Fetch, headers: Record<string, string> = {}) {
  const cookies = new Map<string, string>();
  let location = '';

  async function open(url: string | URL, form?: Record<string, string>): Promise<Response> {
    location = String(url);
    const response = await fetch(url, {
      headers: { accept: 'text/html', ...headers, cookie: [...cookies.values()].join('; ') },
      ...(form && { method: 'POST', body: new URLSearchParams(form) }),
    });
    for (const [pair = ''] of response.headers.getSetCookie().map((cookie) => cookie.split(';'))) {
      cookies.set(pair.split('=')[0]!, pair);
    }
    const next = response.headers.get('location');
    const staysOnSite = next && /^(https:\/\/[^/]+)?\/auth\//.test(next);
    return staysOnSite ? open(next.replace(/^https:\/\/[^/]+/, '')) : response;
  }

  return { open, submit: (form: Record<string, string>) => open(location, form) };
}

export function postForm(fetch: Fetch, path: string, form: Record<string, string>): Promise<Response> {
  return fetch(path, { method: 'POST', body: new URLSearchParams({ client_id: oidcClients.native.id, ...form }) });
}

/** Opens an organisation's hosted page as the phone app does. */
export async function beginSignIn(fetch: Fetch, code: string, params = {}, browser = createBrowser(fetch)) {
  const { signInUrl } = (await (await fetch(`/auth/tenant?${new URLSearchParams({ code })}`)).json()) as {
    signInUrl: string;
  };
  const verifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    client_id: oidcClients.native.id,
    redirect_uri: oidcClients.native.redirectUri,
    response_type: 'code',
    scope: oidcScopes.join(' '),
    code_challenge: hash('sha256', verifier, 'base64url'),
    code_challenge_method: 'S256',
    ...params,
  });
  const page = await browser.open(`${new URL(signInUrl).pathname}?${query}`);

  /** Trades the code in the redirect that the page answered with. */
  const redeem = (redirect: Response, changes = {}) =>
    postForm(fetch, oidcPaths.token, {
      grant_type: 'authorization_code',
      code: new URL(redirect.headers.get('location')!).searchParams.get('code')!,
      code_verifier: verifier,
      redirect_uri: query.get('redirect_uri')!,
      ...changes,
    });
  return { page, submit: browser.submit, redeem };
}

/** The whole flow. `form` is `{ login, password }`, or `{ demo: login }` for the demo's one-tap buttons. */
export async function signIn(fetch: Fetch, code: string, form: Record<string, string>): Promise<Tokens> {
  const { submit, redeem } = await beginSignIn(fetch, code);
  const answer = await submit(form);
  if (answer.status !== 303) throw new Error(`The sign-in page answered ${answer.status}.`);
  return (await (await redeem(answer)).json()) as Tokens;
}

/** Chooses a password at an invitation link. */
export function acceptInvitation(fetch: Fetch, url: string, password: string): Promise<Response> {
  return createBrowser(fetch).open(new URL(url).pathname, { password });
}
