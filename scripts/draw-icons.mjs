// Draws the app's icons from mobile/assets/mark.svg. Usage: node scripts/draw-icons.mjs
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { chromiumOnPath } from './chromium.mjs';
import { root } from './run.mjs';

const assets = join(root, 'mobile/assets');
const mark = readFileSync(join(assets, 'mark.svg'), 'utf8');
const orange = '#E25B21';

// Android crops the adaptive icon to its middle two thirds, so only that one keeps the mark's own margin.
const icons = {
  icon: { size: 1024, ground: orange, radius: 0, zoom: 1.35 },
  'adaptive-icon': { size: 1024, ground: 'none', radius: 0, zoom: 1 },
  splash: { size: 512, ground: orange, radius: 22, zoom: 1.35 },
  favicon: { size: 64, ground: orange, radius: 22, zoom: 1.6 },
};

const browser = await chromium.launch({ executablePath: chromiumOnPath() });
for (const [name, { size, ground, radius, zoom }] of Object.entries(icons)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>
    body { margin: 0 } svg { display: block; scale: ${zoom} }
    div { background: ${ground}; border-radius: ${radius}%; overflow: hidden }
  </style><div>${mark}</div>`);
  await page.screenshot({ path: join(assets, `${name}.png`), omitBackground: true });
}
await browser.close();
