import type { TokenSource } from './api';
import { asFailure } from './api-failure';
import { renewTokens, type Tokens } from './oidc';

const expiryMarginMs = 30_000;

interface KeeperEvents {
  onRenewed(tokens: Tokens): Promise<void>;
  onRefused(): void;
}

export interface TokenKeeper extends TokenSource {
  tokens(): Tokens;
}

/** Holds one sign-in's tokens. Refresh tokens rotate, so all callers share one refresh at a time. */
export function keepTokens(initial: Tokens, { onRenewed, onRefused }: KeeperEvents): TokenKeeper {
  let tokens = initial;
  let renewal: Promise<string> | null = null;

  async function renew(): Promise<string> {
    try {
      tokens = await renewTokens(tokens);
      await onRenewed(tokens);
      return tokens.accessToken;
    } catch (error) {
      const failure = asFailure(error);
      if (failure.code === 'unauthenticated') onRefused();
      throw failure;
    } finally {
      renewal = null;
    }
  }

  const fresh = async (stale: boolean): Promise<string> =>
    renewal ?? (stale ? (renewal = renew()) : tokens.accessToken);

  return {
    tokens: () => tokens,
    current: () => fresh(Date.now() > tokens.expiresAt - expiryMarginMs),
    replace: (refused) => fresh(refused === tokens.accessToken),
  };
}
