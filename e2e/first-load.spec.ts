import { readdirSync, readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

const inApp = (path: string) => new URL(`../mobile/${path}`, import.meta.url);
const scripts = 'dist/_expo/static/js/web/';

test('the first screens use no wording that comes with the later ones', () => {
  const list = readFileSync(inApp('locales/en/later-screens.ts'), 'utf8');
  const laterKey = new RegExp(`\\(["'\`](${list.match(/(?<={ )\w+/g)!.join('|')})\\.[\\w.]*`, 'g');
  const keysIn = (start: string) => {
    const name = readdirSync(inApp(scripts)).find((file) => file.startsWith(start) && file.endsWith('.js'));
    return readFileSync(inApp(scripts + name), 'utf8').match(laterKey) ?? [];
  };
  expect(keysIn('later-screens-').length).toBeGreaterThan(100);
  expect(keysIn('entry-')).toEqual([]);
});
