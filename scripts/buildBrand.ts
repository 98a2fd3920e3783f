// Draws the app's icon, splash mark and notification icon into assets/brand.
import { chromium } from '@playwright/test';
import { PALETTES } from '../theme/palette';
import { systemChromium } from './chromium';

const { page: night, lime, ink } = PALETTES.dark;

/** A tick whose long stroke is the trail of a climbing aircraft. */
const mark = (tick: string, aircraft: string, scale: number) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="M19 58 36 75 55 52" fill="none" stroke="${tick}" stroke-width="10" stroke-linecap="round" stroke-linejoin="round"/>
    <path transform="translate(71 32.6) rotate(39.6)" fill="${aircraft}" stroke="${aircraft}" stroke-width="1.2" stroke-linejoin="round"
      d="M0-16c1.6 0 2.4 2 2.4 4v7l13 8v3l-13-4v8l4 3.2v2.4L0 14l-6.4 1.6v-2.4l4-3.2V2l-13 4V3l13-8v-7c0-2 .8-4 2.4-4Z"/>
  </g>`;

const PICTURES = [
  { name: 'icon', size: 1024, drawing: `<rect width="100" height="100" fill="${night}"/>${mark(lime, ink, 0.88)}` },
  // Android crops an adaptive icon to its middle two thirds.
  { name: 'mark', size: 1024, drawing: mark(lime, ink, 0.62) },
  { name: 'notification', size: 96, drawing: mark('white', 'white', 1.2) },
];

async function draw() {
  const browser = await chromium.launch(systemChromium());
  for (const { name, size, drawing } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0"><svg display="block" viewBox="0 0 100 100">${drawing}</svg>`);
    await page.screenshot({ path: `assets/brand/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void draw();
