import { profileEndpoints } from '@hr-approval/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { callApi } from '@/lib/api';
import { blankValues, newDraft } from '@/lib/draft';
import { peekResource } from '@/stores/cache-store';
import { currentShelf, useDraftStore } from '@/stores/draft-store';
import { beginSession, restoreSession, signOut, useSessionStore } from '@/stores/session-store';

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));

const reply = (status, body) => ({ ok: status < 400, status, text: async () => JSON.stringify(body) });
const keychainText = () => [...mockKeychain.values()].join();
const storageText = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const readCounts = () => callApi(profileEndpoints.counts, {});

let server;

function signIn(id) {
  server.person = id;
  server.validToken = 'access-1';
  return beginSession({ accessToken: 'access-1', refreshToken: 'refresh-1', expiresAt: Date.now() + 600_000 });
}

beforeEach(async () => {
  server = {
    calls: [],
    async refresh() {
      server.validToken = 'access-2';
      return reply(200, { access_token: 'access-2', refresh_token: 'refresh-2', expires_in: 600 });
    },
  };
  globalThis.fetch = async (url, { headers, body }) => {
    const path = url.replace('https://hr.test', '');
    server.calls.push({ path, body });
    if (path === '/auth/token') return server.refresh();
    if (path === '/auth/revoke') return reply(200, {});
    if (headers.Authorization !== `Bearer ${server.validToken}`) {
      return reply(401, { status: 401, code: 'unauthenticated', detail: '' });
    }
    return reply(200, { id: server.person, orgId: 'org', displayName: 'Deniz Aksoy', organisation: { code: 'ACME' } });
  };
  await AsyncStorage.clear();
  await signIn('deniz');
});

afterEach(() => signOut());

test('tokens are in secure storage only, and a restart needs no network', async () => {
  await waitFor(async () => expect(await storageText()).toContain('Deniz Aksoy'));
  expect(keychainText()).toMatch(/access-1.*refresh-1/);
  expect(await storageText()).not.toMatch(/access-1|refresh-1/);

  useSessionStore.setState({ status: 'starting', owner: null });
  server.calls = [];
  await restoreSession();
  expect(useSessionStore.getState().status).toBe('signed-in');
  expect(peekResource(profileEndpoints.me, {})).toMatchObject({ displayName: 'Deniz Aksoy' });
  expect(server.calls).toEqual([]);
});

test('a fresh install does not take up the sign-in that the keychain has kept', async () => {
  await AsyncStorage.clear();
  useSessionStore.setState({ status: 'starting', owner: null });
  await restoreSession();
  expect(useSessionStore.getState().status).toBe('signed-out');
  expect(keychainText()).toBe('');
});

test('signing out revokes the refresh token and clears the tokens and the cache', async () => {
  await waitFor(async () => expect(await storageText()).toContain('Deniz Aksoy'));
  await signOut();
  expect(server.calls.at(-1)).toEqual({ path: '/auth/revoke', body: expect.stringContaining('token=refresh-1') });
  expect(keychainText()).toBe('');
  expect(await storageText()).not.toContain('Deniz Aksoy');
});

test('calls that are refused together share one refresh', async () => {
  server.validToken = null;
  await Promise.all(Array.from({ length: 8 }, readCounts));
  expect(server.calls.filter(({ path }) => path === '/auth/token')).toHaveLength(1);
  expect(keychainText()).toMatch(/access-2.*refresh-2/);
});

test.each([
  ['the network fails', () => Promise.reject(new TypeError('Network request failed'))],
  ['the server is busy', async () => reply(503, {})],
])('the sign-in survives a refresh during which %s', async (_, failingRefresh) => {
  const workingRefresh = server.refresh;
  server.validToken = null;
  server.refresh = failingRefresh;
  await expect(readCounts()).rejects.toMatchObject({ retryable: true });
  expect(useSessionStore.getState().status).toBe('signed-in');

  server.refresh = workingRefresh;
  await expect(readCounts()).resolves.toBeDefined();
});

test('a refresh that finishes after sign-out stores nothing', async () => {
  const workingRefresh = server.refresh;
  server.validToken = null;
  server.refresh = () => signOut().then(workingRefresh);
  await readCounts().catch(() => {});
  expect(keychainText()).toBe('');
});

test('an expired sign-in keeps the drafts, for that person only', async () => {
  const draft = newDraft('type', { ...blankValues('leave'), reason: 'Half written' });
  await currentShelf().keep(draft);

  server.validToken = null;
  server.refresh = async () => reply(400, { error: 'invalid_grant' });
  await expect(readCounts()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(useSessionStore.getState().status).toBe('expired');
  expect(keychainText()).toBe('');

  await signIn('murat');
  expect(useDraftStore.getState().drafts).toEqual({});
  await signOut();
  await signIn('deniz');
  expect(useDraftStore.getState().drafts).toEqual({ [draft.id]: draft });
});

test('nothing is sent to an address that is not HTTPS', async () => {
  server.calls = [];
  process.env.EXPO_PUBLIC_API_URL = 'http://hr.test';
  const refused = await readCounts().catch((error) => error);
  process.env.EXPO_PUBLIC_API_URL = 'https://hr.test';
  expect(refused.message).toContain('must start with https://');
  expect(server.calls).toEqual([]);
});
