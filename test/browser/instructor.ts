import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** Works the app as an instructor does: by what the controls are called. */
export class Instructor {
  /** Every tap so far, for the tests that count them. */
  taps = 0;

  constructor(readonly page: Page) {}

  control(role: Role, name: string | RegExp, within: Page | Locator = this.page) {
    return within.getByRole(role, { name, exact: true });
  }

  button(name: string | RegExp, within?: Locator) {
    return this.control('button', name, within);
  }

  field(name: string) {
    return this.control('textbox', name);
  }

  group(name: string | RegExp) {
    return this.control('group', name);
  }

  text(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  get linkState() {
    return this.page.getByRole('status');
  }

  async tap(name: string | RegExp, role: Role = 'button', within?: Locator) {
    this.taps += 1;
    await this.control(role, name, within).first().click();
  }

  /** Taps the card whose name starts with the title. */
  async openCard(title: string) {
    await this.tap(new RegExp(`^${title.replace(/[^\w\s]/g, '\\$&')} · `));
  }

  async fill(fields: Record<string, string>) {
    for (const [name, value] of Object.entries(fields)) await this.field(name).fill(value);
  }

  /** From the simulator picker to a running lesson. */
  async startOn(simulator = 'Room 1') {
    await this.tap(simulator);
    await this.tap('Start');
    await expect(this.linkState).toHaveText('Running');
  }

  /** From the candidates list to a running lesson, on the candidate's first plan. */
  async startLesson(candidate = 'Test Candidate') {
    await this.openCard(candidate);
    await this.tap('Start session');
    await this.startOn();
  }

  async endLesson() {
    await this.tap('End');
    await this.tap('End session');
    await expect(this.group('Event log')).toBeVisible();
  }

  /** Chooses from a record's "…" menu. */
  async choose(record: string | RegExp, action: string) {
    await this.tap(typeof record === 'string' ? `Actions for ${record}` : record);
    await this.tap(action);
  }

  /** Taps a button that shares a file, and returns the file's path. */
  async download(button: string) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(button)]);
    return download.path();
  }

  async pickBackup(file: Parameters<FileChooser['setFiles']>[0], button = 'Restore') {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles(file);
  }

  /** The open session's log, one line of words for each row. */
  async logLines() {
    const rows = this.group('Event log').locator('> *');
    await expect(rows.first()).toBeVisible();
    // Icons are characters of Unicode's private use areas.
    return (await rows.allInnerTexts()).map((row) => row.replace(/[\p{Co}\s]+/gu, ' ').trim());
  }
}
