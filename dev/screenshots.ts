import { chromium } from '@playwright/test';
import { createRepository } from '../src/services/storage/createRepository';
import { chromiumOptions } from '../test/browser/chromium';
import { Device } from '../test/browser/device';
import { Instructor } from '../test/browser/instructor';
import { Room } from '../test/browser/room';
import { serveExport } from '../test/browser/serveExport';
import { MemoryStore } from '../test/standins/memoryStore';
import { fail } from './commandLine';
import { storeSampleSchool } from './sampleSchool/storeSampleSchool';

/** Long enough for the cue's pulse to fade. */
const SETTLE_MS = 2000;

/** Takes the README's pictures of the production web export, over the sample school. */
async function main() {
  const store = new MemoryStore();
  await storeSampleSchool(createRepository(store), Date.now());
  const room = new Room();
  await room.switchOn();
  const server = await serveExport();
  const browser = await chromium.launch({ ...chromiumOptions(), args: [room.asDefaultPort] });
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    locale: 'en-GB',
  });
  const app = new Instructor(page);

  async function shoot(name: string) {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await new Device(page, server.origin).open(store.snapshot());
  await app.openCard('Anna Gruber');
  await shoot('candidate');
  await app.openCard('Town in the rain');
  await shoot('editor');
  await app.tap('Back');
  await app.tap(/Yesterday/);
  await shoot('debrief');
  await app.tap('Run again');
  await app.startOn();
  room.simulator.advance(468);
  await app.text('Fired').nth(1).waitFor();
  await app.tap('Animal');
  room.simulator.advance(235);
  await shoot('console');
  await page.setViewportSize({ width: 1180, height: 820 });
  await shoot('tablet');

  await browser.close();
  await room.switchOff();
  server.close();
}

main().catch(fail);
