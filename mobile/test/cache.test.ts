import { formEndpoints } from '@hr-approval/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { usePagedList } from '@/hooks/use-paged-list';
import { useResource } from '@/hooks/use-resource';
import { useWrite } from '@/hooks/use-write';
import { setTokenSource } from '@/lib/api';
import { eraseCaches, openCache } from '@/stores/cache-persistence';
import { peekResource, putResource, refreshMounted, useCacheStore } from '@/stores/cache-store';

const reply = (body, status = 200) => ({ ok: status < 400, status, text: async () => JSON.stringify(body) });
const formInput = { params: { id: 'form' } };

beforeEach(() => {
  setTokenSource({ current: async () => 'token' });
  return openCache('org:deniz');
});
afterEach(() => act(eraseCaches));

test("a slow read does not overwrite a write's result", async () => {
  let answer;
  globalThis.fetch = () => new Promise((resolve) => (answer = resolve));
  const { result } = renderHook(() => useResource(formEndpoints.get, formInput));
  await waitFor(() => expect(answer).toBeDefined());

  act(() => putResource(formEndpoints.get, formInput, { version: 2 }));
  await act(async () => answer(reply({ version: 1 })));
  expect(result.current.data).toEqual({ version: 2 });
});

test('a cached form stays when the server is down, and goes when it may no longer be read', async () => {
  putResource(formEndpoints.get, formInput, { version: 1 });
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  const { result } = renderHook(() => useResource(formEndpoints.get, formInput));
  await waitFor(() => expect(result.current).toMatchObject({ data: { version: 1 }, error: { kind: 'unreachable' } }));

  globalThis.fetch = async () => reply({ status: 404, code: 'not_found', detail: '' }, 404);
  await act(refreshMounted);
  expect(result.current).toMatchObject({ data: undefined, error: { code: 'not_found' } });
});

test('a refresh behind a list keeps the pages scrolled to, and a pull starts again', async () => {
  let rows = Array.from({ length: 130 }, (_, id) => ({ id }));
  globalThis.fetch = async (url) => {
    const query = new URLSearchParams(url.split('?')[1]);
    const from = Number(query.get('cursor'));
    const to = from + Number(query.get('limit') ?? 50);
    return reply({ items: rows.slice(from, to), nextCursor: to < rows.length ? String(to) : null });
  };
  const { result } = renderHook(() => usePagedList(formEndpoints.list, { query: { inbox: '1' } }));
  for (const length of [50, 100]) {
    await waitFor(() => expect(result.current.items).toHaveLength(length));
    await act(async () => result.current.loadMore());
  }
  await waitFor(() => expect(result.current).toMatchObject({ items: rows, hasMore: false }));

  rows = rows.filter(({ id }) => id !== 120);
  await act(refreshMounted);
  expect(result.current.items).toEqual(rows);

  await act(result.current.refresh);
  expect(result.current.items).toHaveLength(50);
});

test('the cache is bounded in memory and on the phone, and keeps the newest', async () => {
  for (let id = 0; id < 600; id++) putResource(formEndpoints.get, { params: { id } }, { text: 'x'.repeat(5000) });
  expect(Object.keys(useCacheStore.getState().entries)).toHaveLength(400);

  await waitFor(async () => expect(await AsyncStorage.getItem('cache:org:deniz')).not.toBeNull());
  expect((await AsyncStorage.getItem('cache:org:deniz')).length).toBeLessThan(1_000_000);
  await openCache('org:deniz');
  expect(peekResource(formEndpoints.get, { params: { id: 599 } })).toBeDefined();
});

test('a write repeats its idempotency key only while its outcome is unknown', async () => {
  const keys = [];
  globalThis.fetch = async (_, { headers }) => {
    if (keys.push(headers['Idempotency-Key']) === 1) throw new TypeError('Network request failed');
    return reply({});
  };
  const { result } = renderHook(() => useWrite(formEndpoints.decide));
  const approve = () => result.current.run({ ...formInput, body: { action: 'approve', version: 1 } });

  await act(() => Promise.all([approve(), approve()]));
  expect(keys).toHaveLength(1);
  await act(approve);
  await act(approve);
  expect(keys[1]).toBe(keys[0]);
  expect(keys[2]).not.toBe(keys[0]);
});
