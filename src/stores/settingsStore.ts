import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Area, Language } from '../services/generated';
import type { Position } from '../utils/distance';
import { createPersistOptions } from './persistOptions';

export interface Settings {
  language: Language | 'system';
  appearance: 'light' | 'dark' | 'system';
  /** Null until the user has passed the area picker. */
  area: Area | null;
  /** Set when the area came from the current location. */
  devicePosition: Position | null;
}

export const useSettingsStore = create<Settings>()(
  persist(
    (): Settings => ({
      language: 'system',
      appearance: 'system',
      area: null,
      devicePosition: null,
    }),
    createPersistOptions('settings', 1),
  ),
);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
