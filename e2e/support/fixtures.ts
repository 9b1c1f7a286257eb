import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { profileEndpoints, type FormView, type Language } from '@hr-approval/core';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import {
  startTestServer,
  type Company,
  type Person,
  type TestServer,
  type TestServerOptions,
} from '../../server/test/support';
import { completeSignIn } from './app';
import { setPhoneClock } from './clock';
import { createLeave, smallTeam } from './leave';

const webFolder = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

export function startAppServer(options?: TestServerOptions) {
  if (!existsSync(`${webFolder}/index.html`)) throw new Error('Build the app first: npm run export:web -w mobile');
  return startTestServer({ ...options, webFolder });
}

interface PhoneOptions {
  /** The phone's language and, when signing in, the account's too. */
  language?: Language;
  scheme?: 'light' | 'dark';
  timeZone?: string;
  viewport?: { width: number; height: number };
  /** The route to open, such as `/form/<id>`. */
  path?: string;
  /** False blocks the event stream, as some networks do. */
  live?: boolean;
}

interface Fixtures {
  /** Makes an organisation that no other test sees. */
  newCompany: TestServer['company'];
  /** The people of `smallTeam`, and two days of Deniz's leave that wait for Murat. */
  pending: Company<keyof typeof smallTeam>['people'] & { form: FormView };
  /** A phone of its own, with the app open and nobody signed in. */
  openApp(options?: PhoneOptions): Promise<Page>;
  /** A phone of its own, signed in through the hosted page. The person comes from `newCompany`. */
  signIn(person: Person, options?: PhoneOptions): Promise<Page>;
}

export const test = base.extend<Fixtures & { companies: Company[] }, { server: TestServer }>({
  server: [
    async ({}, use) => {
      const server = await startAppServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  companies: ({}, use) => use([]),

  async newCompany({ server, companies }, use) {
    await use(async (spec) => {
      const company = await server.company(spec);
      companies.push(company);
      return company;
    });
    server.setClock(null);
  },

  async pending({ newCompany }, use) {
    const company = await newCompany({ people: smallTeam });
    await use({ ...company.people, form: await createLeave(company, company.people.deniz) });
  },

  async openApp({ browser, server }, use) {
    const contexts: BrowserContext[] = [];
    const crashes: string[] = [];
    await use(async ({ language = 'en', scheme, timeZone, viewport, path = '/', live = true } = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        locale: language === 'tr' ? 'tr-TR' : 'en-GB',
        colorScheme: scheme ?? 'light',
        timezoneId: timeZone ?? 'Europe/Istanbul',
        ...(viewport && { viewport }),
      });
      contexts.push(context);
      await setPhoneClock(context, server.now());
      if (!live) await context.route('**/events', (route) => route.abort());
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
      await page.goto(`/app${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },

  async signIn({ openApp, companies }, use) {
    await use(async (person, options = {}) => {
      const company = companies.find(({ people }) => Object.values(people).includes(person));
      if (!company) throw new Error(`${person.name} is not from newCompany.`);
      if (options.language) await person.call(profileEndpoints.setLocale, { body: { locale: options.language } });
      const page = await openApp(options);
      await completeSignIn(page, company.code, person);
      return page;
    });
  },
});
