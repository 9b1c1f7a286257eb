// The app's phone code, signed in to the real server. Only what is native is stood in for.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { chainEndpoints, formEndpoints, peopleEndpoints } from '@hr-approval/core';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { openAuthSessionAsync } from 'expo-web-browser';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import styleAttributes from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

import { callApi } from '@/lib/api';
import { signOut } from '@/stores/session-store';

import { startDemo } from './support/demo-server';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = jest.requireActual('../app.json').expo;
  return { ...actual, __esModule: true, default: { ...actual.default, executionEnvironment: 'bare', expoConfig } };
});
jest.mock('expo-crypto', () => {
  const { hash, randomFillSync, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (_, text) => hash('sha256', text, 'base64'),
  };
});
jest.mock('expo-web-browser', () => ({ ...jest.requireActual('expo-web-browser'), openAuthSessionAsync: jest.fn() }));
// Jest cannot run `import()`, and a phone's bundle is one file anyway.
jest.mock('@/components/shell/deferred-parts', () => {
  const part = (load) => ({
    component: (name) => (props) => jest.requireActual('react').createElement(load()[name], props),
  });
  return {
    laterScreens: part(() => jest.requireActual('@/components/shell/later-screens')),
    chainEditor: part(() => jest.requireActual('@/components/chains/chain-editor-screen')),
    preloadScreens() {},
  };
});

const appFolder = join(__dirname, '../app');
const administrator = '1004';
const patiently = { timeout: 60_000, interval: 200 };
let demo;
let complaints;

beforeAll(async () => {
  // Hermes has none of these.
  for (const name of ['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Segmenter', 'Locale']) {
    delete Intl[name];
  }
  demo = await startDemo();
  globalThis.fetch = demo.fetch;
  // Replies arrive from a real server, whenever they do.
  jest.spyOn(console, 'error').mockImplementation((message, ...rest) => {
    if (!/\bact\(/.test(message)) complaints.push([message, ...rest].join(' ').slice(0, 300));
  });
});
afterEach(() => signOut());
afterAll(() => demo.stop());

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }, patiently));
const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));
// A long list keeps a small spinner at its end.
const spinners = () => screen.UNSAFE_queryAllByType('ActivityIndicator').filter(({ props }) => props.size === 'large');
const whenLoaded = () => waitFor(() => expect(spinners().length).toBe(0), patiently);

async function signInAs(login) {
  complaints = [];
  openAuthSessionAsync.mockImplementation(async (url) => ({ type: 'success', url: await demo.walkSignIn(url, login) }));
  const app = renderRouter(appFolder);
  jest.useRealTimers();
  fireEvent.changeText(await screen.findByLabelText('Organisation code', {}, patiently), 'DEMO');
  await press('Sign in');
  await screen.findByText('Decided by me', {}, patiently);
  return app;
}

/** What a browser forgives and a phone does not. */
function browserOnlyParts() {
  const views = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
  return views.flatMap(({ type, props, children }) => [
    ...Object.entries(StyleSheet.flatten(props.style) ?? {})
      .filter(([name, value]) => !(name in styleAttributes) || /^[\d.]+(px|r?em|v[hw])$/.test(value))
      .map(([name, value]) => `${type} has the style ${name}: ${value}`),
    ...children
      .filter((child) => typeof child === 'string' && type !== 'Text')
      .map((text) => `${type} holds "${text}"`),
  ]);
}

// One test, since the app starts only once in a process.
test("every screen draws with nothing that only a browser accepts, and Android's back button retraces a chart", async () => {
  const app = await signInAs(administrator);
  const [formType] = (await callApi(chainEndpoints.list, {})).items;
  const [form] = (await callApi(formEndpoints.list, { query: { all: '1' } })).items;
  const [person] = (await callApi(peopleEndpoints.list, { query: { q: 'Murat Demir' } })).items;
  const paths = readdirSync(appFolder, { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !/_layout|^\+|^sign/.test(file))
    .map((file) => `/${file}`.replace(/\/\(tabs\)|index\.tsx|\.tsx/g, '').replace(/(.)\/$/, '$1'))
    .map((path) =>
      path.replace(/\[\w+]/, (path.includes('chains') ? formType : path.startsWith('/form') ? form : person).id),
    );
  expect(paths.length).toBeGreaterThan(25);

  const faults = [];
  for (const path of paths) {
    act(() => router.navigate(path));
    await whenLoaded();
    const failures = screen.queryAllByText(/Something went wrong|could not be loaded|no such page/);
    const found = [...failures.map(({ props }) => props.children), ...browserOnlyParts(), ...complaints.splice(0)];
    faults.push(...new Set(found.map((fault) => `${path}: ${fault}`)));
    if (router.canDismiss()) act(() => router.dismissAll());
  }
  expect(faults).toEqual([]);

  if (Platform.OS !== 'android') return;
  act(() => router.navigate('/admin/chart'));
  fireEvent.press((await screen.findAllByRole('button', { name: /\d+ people/ }, patiently))[0]);
  expect(app.getSearchParams()).not.toEqual({});
  pressBack();
  expect([app.getPathname(), app.getSearchParams()]).toEqual(['/admin/chart', {}]);
  pressBack();
  expect(app.getPathname()).not.toBe('/admin/chart');
}, 600_000);
