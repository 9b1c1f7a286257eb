import { formEndpoints } from '@hr-approval/core';
import { act, render, screen } from '@testing-library/react-native';
import { RefreshControl, Text } from 'react-native';

import { PagedList } from '@/components/ui/paged-list';
import { usePagedList } from '@/hooks/use-paged-list';
import { setTokenSource } from '@/lib/api';
import '@/lib/i18n';
import { eraseCaches, openCache } from '@/stores/cache-persistence';

function Inbox() {
  const list = usePagedList(formEndpoints.list, { query: { inbox: '1' } });
  return <PagedList list={list} renderItem={({ id }) => <Text>{id}</Text>} empty={<Text>Empty</Text>} />;
}

const page = (...ids) => ({
  ok: true,
  status: 200,
  text: async () => JSON.stringify({ items: ids.map((id) => ({ id })), nextCursor: null }),
});

afterEach(() => act(eraseCaches));

test('pulling a list reads it again, and spins until the answer has come', async () => {
  setTokenSource({ current: async () => 'token' });
  await openCache('org:murat');
  globalThis.fetch = async () => page();
  render(<Inbox />);
  await screen.findByText('Empty');
  const control = () => screen.UNSAFE_getByType(RefreshControl).props;

  let answer;
  globalThis.fetch = () => new Promise((resolve) => (answer = resolve));
  await act(async () => control().onRefresh());
  expect(control().refreshing).toBe(true);

  await act(async () => answer(page('new form')));
  expect(screen.getByText('new form')).toBeTruthy();
  expect(control().refreshing).toBe(false);
});
