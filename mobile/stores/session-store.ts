import { profileEndpoints } from '@hr-approval/core';
import { create } from 'zustand';

import { callApi, setTokenSource } from '@/lib/api';
import { eraseCopies } from '@/lib/device-files';
import { revokeTokens, type Tokens } from '@/lib/oidc';
import { secretStorage } from '@/lib/secret-storage';
import { keepTokens, type TokenKeeper } from '@/lib/token-keeper';

import { eraseCaches, openCache } from './cache-persistence';
import { putResource } from './cache-store';
import { eraseComments, useCommentStore } from './comment-store';
import { closeDrafts, openDrafts } from './draft-store';
import { usePreferencesStore } from './preferences-store';

interface Session {
  status: 'starting' | 'signed-out' | 'expired' | 'signed-in';
  /** The organisation and person, which name their cache and their drafts. */
  owner: string | null;
}

const secretKey = 'sign-in';

export const useSessionStore = create<Session>(() => ({ status: 'starting', owner: null }));

let keeper: TokenKeeper | null = null;

const saveSecret = (owner: string, tokens: Tokens): Promise<void> =>
  secretStorage.write(secretKey, JSON.stringify({ owner, tokens }));

function adoptTokens(tokens: Tokens): TokenKeeper {
  // A refresh can finish after its person has signed out, and must then touch nothing.
  const adopted: TokenKeeper = keepTokens(tokens, {
    async onRenewed(renewed) {
      const { owner } = useSessionStore.getState();
      if (keeper === adopted && owner) await saveSecret(owner, renewed);
    },
    onRefused() {
      if (keeper === adopted) void endSession('expired');
    },
  });
  keeper = adopted;
  setTokenSource(adopted);
  return adopted;
}

async function endSession(status: 'signed-out' | 'expired'): Promise<void> {
  keeper = null;
  setTokenSource(null);
  useSessionStore.setState({ status, owner: null });
  closeDrafts();
  await Promise.all([secretStorage.remove(secretKey), eraseCaches(), eraseCopies()]);
}

async function openPersonalData(owner: string): Promise<void> {
  await Promise.all([openCache(owner), openDrafts(owner)]);
}

/** Picks up the last sign-in without the network, so the app opens offline. */
export async function restoreSession(): Promise<void> {
  const [secret] = await Promise.all([
    secretStorage.read(secretKey).catch(() => null),
    usePreferencesStore.persist.rehydrate(),
    useCommentStore.persist.rehydrate(),
  ]);
  if (!secret) return endSession('signed-out');
  const { owner, tokens }: { owner: string; tokens: Tokens } = JSON.parse(secret);
  adoptTokens(tokens);
  await openPersonalData(owner);
  useSessionStore.setState({ status: 'signed-in', owner });
}

export async function beginSession(tokens: Tokens): Promise<void> {
  const adopted = adoptTokens(tokens);
  const me = await callApi(profileEndpoints.me, {});
  const owner = `${me.orgId}:${me.id}`;
  await Promise.all([saveSecret(owner, adopted.tokens()), openPersonalData(owner)]);
  putResource(profileEndpoints.me, {}, me);
  usePreferencesStore.setState({ organisationCode: me.organisation.code, language: me.locale });
  useSessionStore.setState({ status: 'signed-in', owner });
}

/** Works offline too: the tokens are gone from the phone even if the server cannot be told. */
export async function signOut(): Promise<void> {
  const revocation = keeper && revokeTokens(keeper.tokens()).catch(() => {});
  await Promise.all([endSession('signed-out'), eraseComments(), revocation]);
}
