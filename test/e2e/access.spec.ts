import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { de } from '../../src/i18n/de';
import { en } from '../../src/i18n/en';
import { it } from '../../src/i18n/it';
import { expect, test } from './fixtures';
import { tour } from './tour';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const TEXTS = { en, it, de };
const SIZES = [
  [360, 640],
  [390, 844],
  [844, 390],
  [820, 1180],
  [1180, 820],
] as const;

/** Controls too small for a thumb, and text that spills out of its box or the window. */
const layoutFaults = (page: Page) =>
  page.evaluate(() => {
    const shown = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter((element) =>
        element.checkVisibility({ visibilityProperty: true }),
      );
    const small = shown('button, input, textarea, [role=tab], [role=slider], [aria-checked]')
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
      .map(({ ariaLabel }) => `too small: ${ariaLabel}`);
    const clipped = shown('div[dir=auto]')
      // The longest names may end in an ellipsis.
      .filter(({ innerText }) => /\w/.test(innerText) && innerText.length < 60)
      .filter(
        (text) => text.scrollWidth > text.clientWidth + 1 || text.getBoundingClientRect().right > innerWidth,
      )
      .map(({ innerText }) => `clipped: ${innerText}`);
    return [...small, ...clipped];
  });

const TOURS = [
  { language: 'de', appearance: 'dark', size: SIZES[0] },
  { language: 'it', appearance: 'light', size: SIZES[4] },
] as const;

/** With `PICTURES=<folder>`, every language, theme and size is toured, and each stop is saved as a picture. */
const PICTURES = String(process.env.PICTURES ?? '');
const everyTour = (['en', 'it', 'de'] as const).flatMap((language) =>
  ['dark', 'light'].flatMap((appearance) => SIZES.map((size) => ({ language, appearance, size }))),
);

for (const { language, appearance, size } of PICTURES ? everyTour : TOURS) {
  const name = `${language}-${appearance}-${size.join('x')}`;
  test.describe(name, () => {
    test.use({ locale: language, viewport: { width: size[0], height: size[1] } });

    test('every screen meets WCAG 2.2 AA, fits a thumb and clips nothing', async ({
      app,
      device,
      room,
      page,
    }) => {
      test.slow();
      await device.open({ 'simregia:settings': JSON.stringify({ appearance }) });
      let count = 10;
      await tour(app, room, TEXTS[language], async (stop) => {
        if (PICTURES) await page.screenshot({ path: `${PICTURES}/${name}/${count++}-${stop}.png` });
        expect.soft(await layoutFaults(page), stop).toEqual([]);
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_22_AA).analyze();
        const faults = violations.flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
        );
        expect.soft(faults, stop).toEqual([]);
      });
    });
  });
}

test('the console’s controls stay on screen, at full size, through every rotation', async ({
  app,
  room,
  openWithPlan,
}) => {
  await openWithPlan();
  await app.startLesson();
  const keys = ['Animal', 'Ball', 'Call', 'Message', 'Good', 'Mistake', 'Pause'].map((name) =>
    app.button(name),
  );
  const tiles = await app.page.getByRole('switch').all();
  expect(tiles).toHaveLength(5);

  for (const [width, height] of [...SIZES, [640, 360], [744, 760]] as const) {
    await app.page.setViewportSize({ width, height });
    await expect(app.control('radio', 'Fog')).toHaveCount(Math.min(width, height) > 700 ? 1 : 0);
    await expect(app.control('slider', 'Intensity')).toBeInViewport({ ratio: 0.99 });
    for (const control of [...tiles, ...keys]) {
      await expect(control).toBeInViewport({ ratio: 0.99 });
      const box = await control.boundingBox();
      expect(Math.min(box?.width ?? 0, box?.height ?? 0)).toBeGreaterThanOrEqual(56);
    }
  }
  await expect(app.linkState).toHaveText('Running');
  expect(room.received('state.sync')).toEqual([]);
});

test('a lesson can be run from the keyboard, with reduced motion', async ({
  app,
  room,
  openWithPlan,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openWithPlan();
  async function press(name: RegExp, key = 'Enter') {
    const tabOn = async () => {
      await page.keyboard.press('Tab');
      return page.evaluate(() => document.activeElement?.ariaLabel ?? '');
    };
    await expect.poll(tabOn, { intervals: [0] }).toMatch(name);
    await page.keyboard.press(key);
  }

  for (const name of [/^Test Candidate/, /^Start session$/, /^Room 1$/, /^Start$/]) await press(name);
  await press(/^Motor$/, 'Space');
  await press(/^Intensity$/, 'ArrowLeft');
  await press(/^Ball$/, 'Space');
  await expect.poll(() => room.received('disturbance.fire')).toMatchObject([{ kind: 'ball', intensity: 2 }]);
  await expect(app.control('switch', 'Motor')).toBeChecked();
});

test('the language and the appearance are chosen in Settings, and kept', async ({ app, device, page }) => {
  await device.open();
  await app.tap('Settings');
  await app.tap('Light', 'radio');
  await app.tap('Deutsch', 'radio');
  await expect(app.control('heading', 'Einstellungen')).toBeVisible();
  await page.reload();

  await expect(app.text('Noch keine Fahrschüler')).toHaveCSS('color', 'rgb(17, 24, 39)');
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});
