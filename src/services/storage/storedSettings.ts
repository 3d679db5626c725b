import * as v from 'valibot';
import { defaultSettings, settingsSchema, type Settings } from '../../domain/settings';
import type { KeySpace } from './keySpace';
import { KEYS } from './storeFormat';
import { createQueue } from './queue';
import { StorageError } from './storageError';
import { parseJson } from './storedRecord';

/** The settings are under the last of their numbered keys. Any before it is a damaged value, left alone. */
export class StoredSettings {
  private readonly inTurn = createQueue();

  constructor(private readonly space: KeySpace) {}

  load() {
    return this.inTurn(async () => {
      const { key, text, settings } = await this.read();
      if (!settings) throw new StorageError('unreadable');
      return text.includes(settings.controllerId) ? settings : this.write(key, settings);
    });
  }

  update(change: Partial<Settings>) {
    return this.inTurn(async () => {
      const { key, settings } = await this.read();
      return settings
        ? this.write(key, { ...settings, ...change })
        : this.write(this.space.claimNextPage(KEYS.settings), { ...defaultSettings(), ...change });
    });
  }

  private async read() {
    const key = this.space.pagesOf(KEYS.settings).at(-1) ?? KEYS.settings;
    const text = (await this.space.read(key)) ?? '{}';
    const result = v.safeParse(settingsSchema, parseJson(text));
    return { key, text, settings: result.success ? result.output : undefined };
  }

  private async write(key: string, settings: Settings) {
    const result = v.safeParse(settingsSchema, settings);
    if (!result.success) throw new StorageError('failed', v.summarize(result.issues));
    await this.space.write(key, JSON.stringify(result.output));
    return result.output;
  }
}
