import { oidcPaths } from '@hr-approval/core';

/** What oidc-provider answers, under its own names for them. */
export const providerPaths = {
  ...oidcPaths,
  authorization: '/auth/authorize',
  jwks: '/auth/keys',
  userinfo: '/auth/userinfo',
};

export const discoveryPath = '/.well-known/openid-configuration';
/** Followed by an organisation's code: the authorization endpoint with the tenant already chosen. */
export const tenantAuthorizationPath = '/auth/organisations';
export const signInPagePath = '/auth/sign-in';
export const invitationPath = '/auth/invitation';
