import { generateKeyPair } from 'node:crypto';
import { promisify } from 'node:util';

import { oidcClients, oidcScopes, Refusal } from '@hr-approval/core';
import type { ClientMetadata, JWK, Provider } from 'oidc-provider';

import { DatabaseUnavailable } from '../db/errors';
import type { Services } from '../services';
import { databaseAdapter, parseAccountId } from './oidc-adapter';
import { loadOidcLibrary } from './oidc-library';
import { chooseLanguage, pageHeaders } from './pages/layout';
import { noticePage } from './pages/notice-page';
import { providerPaths, signInPagePath } from './paths';
import { keptKey } from './record-queries';
import { newSecret } from './secrets';

const hour = 3600;
const day = 24 * hour;

// An access token is looked up on every call, so its length of life delays no sign-out or change of rights.
const lifetimes = {
  AuthorizationCode: 120,
  Interaction: hour,
  Session: 60,
  AccessToken: hour,
  IdToken: hour,
  RefreshToken: 30 * day,
  Grant: 365 * day,
};

const publicClient = {
  token_endpoint_auth_method: 'none',
  grant_types: ['authorization_code', 'refresh_token'],
  response_types: ['code'],
} satisfies Partial<ClientMetadata>;

const expoGoRedirect = /^exps?:\/\/[\w.:[\]-]+\/--\/signed-in$/;

async function makeKeys(): Promise<{ signing: JWK; cookie: string }> {
  const { privateKey } = await promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
  return { signing: privateKey.export({ format: 'jwk' }) as JWK, cookie: newSecret() };
}

export async function createProvider({ database, logger, publicUrl }: Services, isDemo: boolean): Promise<Provider> {
  const [library, keys] = await Promise.all([loadOidcLibrary(), keptKey(database.unscoped, 'oidc', makeKeys)]);
  const { native, web } = oidcClients;

  const provider: Provider = new library.Provider(publicUrl, {
    adapter: databaseAdapter(database, library),
    clients: [
      { ...publicClient, client_id: native.id, application_type: 'native', redirect_uris: [native.redirectUri] },
      { ...publicClient, client_id: web.id, redirect_uris: [publicUrl + web.redirectPath] },
    ],
    clientAuthMethods: ['none'],
    clientBasedCORS: (_context, origin) => origin === publicUrl,
    responseTypes: ['code'],
    scopes: oidcScopes,
    extraParams: ['tenant'],
    pkce: { required: () => true },
    routes: providerPaths,
    ttl: lifetimes,
    jwks: { keys: [keys.signing] },
    cookies: { keys: [keys.cookie] },
    features: {
      devInteractions: { enabled: false },
      dPoP: { enabled: false },
      pushedAuthorizationRequests: { enabled: false },
      resourceIndicators: { enabled: false },
      rpInitiatedLogout: { enabled: false },
      revocation: { enabled: true, allowedPolicy: (_context, client, token) => client.clientId === token.clientId },
    },
    interactions: { url: (_context, { uid }) => `${signInPagePath}/${uid}` },
    issueRefreshToken: () => true,
    rotateRefreshToken: true,
    expiresWithSession: () => false,

    async findAccount(_context, accountId) {
      try {
        await database.asPerson({ ...parseAccountId(accountId), mode: 'read' }, () => undefined);
        return { accountId, claims: () => ({ sub: accountId }) };
      } catch (error) {
        if (error instanceof Refusal) return undefined;
        throw error;
      }
    },

    // Both clients are this product's own, so there is nothing to consent to. Each sign-in gets a grant of its own.
    async loadExistingGrant({ oidc }) {
      const grant = new provider.Grant({ accountId: oidc.account?.accountId, clientId: oidc.client?.clientId });
      grant.addOIDCScope(oidcScopes.join(' '));
      await grant.save();
      return grant;
    },

    renderError(context, { error, error_description: description }, cause) {
      const language = chooseLanguage(String(context.query.ui_locales ?? ''), context.get('accept-language'));
      const expired = cause instanceof library.errors.SessionNotFound;
      context.set(pageHeaders);
      context.body = expired
        ? noticePage(language, 'expired')
        : noticePage(language, error === 'server_error' ? 'failed' : 'refused', `${error}: ${description}`);
    },
  });

  provider.proxy = true;
  provider.on('server_error', (context, error) => {
    logger.error({ err: error }, 'Sign-in failed');
    if (error instanceof DatabaseUnavailable) context.status = 503;
  });
  if (isDemo) {
    const { redirectUriAllowed } = provider.Client.prototype;
    provider.Client.prototype.redirectUriAllowed = function (uri) {
      return (this.clientId === native.id && expoGoRedirect.test(uri)) || redirectUriAllowed.call(this, uri);
    };
  }
  return provider;
}
