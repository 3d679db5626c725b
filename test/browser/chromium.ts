import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** How to launch the machine's own Chromium. Playwright downloads none. */
export function chromiumOptions(): LaunchOptions {
  const { CHROMIUM_PATH, PATH = '' } = process.env as Partial<Record<string, string>>;
  const onPath = PATH.split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find((path) => existsSync(path));
  if (!executablePath)
    throw new Error('Chromium was not found. Put it on PATH, or name it in CHROMIUM_PATH.');
  return { executablePath };
}
