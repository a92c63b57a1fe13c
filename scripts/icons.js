// Draws the app's icon: a stopwatch holding compressions with a pause between them.
import { chromium } from '@playwright/test';
import { PALETTES } from '../src/constants/palette.js';
import { launchOptions } from './lib/chromium.js';

const { accentFill, onFill } = PALETTES.light;
const icon = (scale, ground) => `
  <body style="margin:0"><svg viewBox="-50 -50 100 100" style="display:block;background:${ground}">
    <g transform="scale(${scale}) translate(0 4)" fill="none" stroke="${onFill}" stroke-linecap="round">
      <circle r="30" stroke-width="5.5"/>
      <path d="M-8 -40H8M0 -39V-32" stroke-width="5.5"/>
      <path d="M-17 -9V9M-8.5 -13V13M8.5 -13V13M17 -9V9M0 0v.01" stroke-width="4.6"/>
    </g>
  </svg></body>`;

const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
await page.setContent(icon(0.95, accentFill));
await page.screenshot({ path: 'assets/icon.png' });
// Android crops an adaptive icon to its middle two thirds.
await page.setContent(icon(0.62, 'none'));
await page.screenshot({ path: 'assets/icon-foreground.png', omitBackground: true });
await browser.close();
