import { createStore } from 'zustand';
import { defaultSettings, type Settings } from '../domain/settings';
import type { Repository } from '../services/storage/repository';
import { faultOf, type StorageFault } from '../services/storage/storageError';

export interface SettingsState {
  settings: Settings;
  loaded: boolean;
  /** Set while the stored settings could not be read, and the defaults stand in. */
  fault: StorageFault | null;
  load: () => Promise<void>;
  change: (change: Partial<Settings>) => Promise<void>;
}

export const createSettingsStore = (repository: Repository) =>
  createStore<SettingsState>((set) => ({
    settings: defaultSettings(),
    loaded: false,
    fault: null,
    async load() {
      try {
        set({ settings: await repository.loadSettings(), loaded: true, fault: null });
      } catch (error) {
        set({ loaded: true, fault: faultOf(error) });
      }
    },
    async change(change) {
      set({ settings: await repository.updateSettings(change), fault: null });
    },
  }));
