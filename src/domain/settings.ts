import * as v from 'valibot';
import { id, timestamp } from './fields';
import { newId } from './ids';

export const INTERFACE_LANGUAGES = ['en', 'it', 'de'] as const;
export const LANGUAGE_CHOICES = ['system', ...INTERFACE_LANGUAGES] as const;
export const APPEARANCES = ['dark', 'light', 'system'] as const;

export const settingsSchema = v.object({
  controllerId: v.optional(id, newId),
  language: v.optional(v.picklist(LANGUAGE_CHOICES), 'system'),
  appearance: v.optional(v.picklist(APPEARANCES), 'dark'),
  hapticCue: v.optional(v.boolean(), true),
  lastSimulatorId: v.optional(id),
  lastBackupAt: v.optional(timestamp),
  reminderDismissedAt: v.optional(timestamp),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const defaultSettings = (): Settings => v.parse(settingsSchema, {});

/** The chosen language, or else the first of the device's that the app speaks. */
export function interfaceLanguage(choice: Settings['language'], deviceLanguages: (string | null)[]) {
  const spoken = [choice, ...deviceLanguages].find((code) => v.is(v.picklist(INTERFACE_LANGUAGES), code));
  return spoken ?? 'en';
}
