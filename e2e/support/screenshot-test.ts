import { test as base } from '@playwright/test';

import { getText } from './steps';

const ANIMATION_DURATION_MS = 350;
const INSETS_BY_WIDTH = { 390: { top: 47, bottom: 34 }, 320: { top: 20, bottom: 0 } };

/** Adds `captureScreen(name, text)`, which waits for `text` and saves a screenshot with a phone's insets. */
export const test = base.extend<{ captureScreen: (name: string, text: string) => Promise<void> }>({
  captureScreen: async ({ page, context, viewport }, provideFixture, { project }) => {
    const outputDirectory = project.name === 'docs' ? 'docs/images' : `test-results/${project.name}`;
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS_BY_WIDTH[viewport.width] });

    await provideFixture(async (name, text) => {
      await getText(page, text).waitFor();
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `${outputDirectory}/${name}.png` });
    });
  },
});
