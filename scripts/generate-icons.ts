// Renders the app icon, the Android adaptive icon and the splash image from the Sayso mark.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { darkColors } from '../src/styles/colors';
import { getChromiumPath } from './chromium';

const IMAGE_SIZE = 1024;
const COLOR_PATTERN = /#[0-9A-F]{3,6}/g;

const markSvg = readFileSync('server/public/mark.svg', 'utf8');

// White with a transparent equals sign, because Android draws a themed icon from the alpha channel alone.
const maskSvg = markSvg.replace(COLOR_PATTERN, (color) => (color === darkColors.accent ? 'white' : 'black'));
const whiteMarkSvg = `<svg viewBox="0 0 48 48"><mask id="mark">${maskSvg}</mask><rect width="48" height="48" fill="white" mask="url(#mark)"/></svg>`;

const ICONS = [
  { fileName: 'icon.png', svg: whiteMarkSvg, markScale: 0.58, background: darkColors.accent },
  // Android crops an adaptive icon to a circle of 61% of its width.
  { fileName: 'adaptive-icon.png', svg: whiteMarkSvg, markScale: 0.38, background: 'transparent' },
  // Android crops the splash image to a circle too.
  { fileName: 'splash-icon.png', svg: markSvg, markScale: 0.8, background: 'transparent' },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: getChromiumPath() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, svg, markScale, background } of ICONS) {
    const margin = (IMAGE_SIZE * (1 - markScale)) / 2;
    await page.setContent(`<body style="margin: ${margin}px; background: ${background}">${svg}</body>`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
