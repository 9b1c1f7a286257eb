import { oidcClients, oidcPaths } from '@hr-approval/core';
import { Platform } from 'react-native';

import { failureWithCode } from './api-failure';
import { send, type Reply } from './http';
import { serverAddress } from './server-address';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  /** On this phone's clock, in milliseconds. */
  expiresAt: number;
}

export const oidcClientId = Platform.OS === 'web' ? oidcClients.web.id : oidcClients.native.id;

function postForm(path: string, fields: Record<string, string>): Promise<Reply> {
  return send(serverAddress() + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({ ...fields, client_id: oidcClientId }).toString(),
  });
}

/** Throws `unauthenticated` only when the provider refuses the grant, never when it is merely busy or broken. */
async function requestTokens(grant: Record<string, string>): Promise<Tokens> {
  const { ok, status, text } = await postForm(oidcPaths.token, grant);
  if (!ok) throw failureWithCode(status === 400 || status === 401 ? 'unauthenticated' : 'unavailable', text);
  const issued: { access_token: string; refresh_token: string; expires_in: number } = JSON.parse(text);
  return {
    accessToken: issued.access_token,
    refreshToken: issued.refresh_token,
    expiresAt: Date.now() + issued.expires_in * 1000,
  };
}

export function redeemCode(code: string, codeVerifier: string, redirectUri: string): Promise<Tokens> {
  return requestTokens({
    grant_type: 'authorization_code',
    code,
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
  });
}

export function renewTokens({ refreshToken }: Tokens): Promise<Tokens> {
  return requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken });
}

export async function revokeTokens({ refreshToken }: Tokens): Promise<void> {
  await postForm(oidcPaths.revocation, { token: refreshToken, token_type_hint: 'refresh_token' });
}
