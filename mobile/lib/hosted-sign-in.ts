import { oidcClients, oidcScopes, type Language, type Tenant } from '@hr-approval/core';
import { AuthRequest, makeRedirectUri, Prompt } from 'expo-auth-session';
import { Platform } from 'react-native';

import { failureWithCode } from './api-failure';
import { oidcClientId, redeemCode, type Tokens } from './oidc';

function redirectUri(): string {
  if (Platform.OS === 'web') return window.location.origin + oidcClients.web.redirectPath;
  // Expo Go has an address of its own in place of the app's scheme.
  return makeRedirectUri({ native: oidcClients.native.redirectUri, path: 'signed-in' });
}

/** Opens the organisation's hosted page. Resolves to null if the person closes it. */
export async function signInOnHostedPage(tenant: Tenant, language: Language): Promise<Tokens | null> {
  if (!tenant.signInUrl.startsWith('https://')) throw failureWithCode('not_allowed', 'The sign-in page is not HTTPS.');
  const request = new AuthRequest({
    clientId: oidcClientId,
    redirectUri: redirectUri(),
    scopes: oidcScopes,
    // On a shared phone the browser may still remember the last person.
    prompt: Prompt.Login,
    extraParams: { ui_locales: language },
  });

  const result = await request.promptAsync(
    { authorizationEndpoint: tenant.signInUrl },
    { preferEphemeralSession: true },
  );
  if (result.type === 'error') throw failureWithCode('unauthenticated', result.error?.message ?? 'Refused');
  if (result.type !== 'success' || !result.params.code || !request.codeVerifier) return null;
  return redeemCode(result.params.code, request.codeVerifier, request.redirectUri);
}
