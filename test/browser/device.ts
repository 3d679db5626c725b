import type { Page } from '@playwright/test';

/** The browser as the instructor's device: its storage and its clock. */
export class Device {
  constructor(
    private readonly page: Page,
    private readonly origin: string,
  ) {}

  /** Opens the app over the given stored values. */
  async open(entries: Record<string, string> = {}) {
    await this.page.goto(`${this.origin}/metadata.json`);
    await this.page.evaluate((stored) => void Object.assign(localStorage, stored), entries);
    await this.page.goto(this.origin);
  }

  stored() {
    return this.page.evaluate((): Record<string, string> => ({ ...localStorage }));
  }

  /** From here on, time passes only by `page.clock.runFor`. Needs `page.clock.install()` before `open`. */
  async stopClock() {
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 1500);
  }
}
