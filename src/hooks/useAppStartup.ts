import { focusManager, onlineManager } from '@tanstack/react-query';
import * as Font from 'expo-font';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Adapters } from '../adapters/types';
import { applyLanguageSetting } from '../i18n';
import { configureApiClient } from '../services/apiClient';
import { persistQueryCacheChanges, restoreQueryCache } from '../services/queryPersistence';
import { endSession, restoreSession } from '../services/session';
import { useSearchStore } from '../stores/searchStore';
import { useSettingsStore } from '../stores/settingsStore';
import { bundledFonts } from '../theme';
import { useOnForeground } from './useOnForeground';

function connectQueriesToDevice(adapters: Adapters): void {
  onlineManager.setEventListener(adapters.onConnectivityChange);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

/** A part that fails to load keeps its defaults, so that the app still starts. */
async function loadStoredState(adapters: Adapters): Promise<void> {
  await Promise.allSettled([
    Font.loadAsync(bundledFonts),
    useSettingsStore.persist.rehydrate(),
    useSearchStore.persist.rehydrate(),
    // In this order: without a session, restoreSession clears the restored account data.
    restoreQueryCache().finally(() => restoreSession(adapters.tokenStorage)),
  ]);
  applyLanguageSetting(useSettingsStore.getState().language);
}

/** Connects the services and restores what the phone has stored. Returns true once screens can render. */
export function useAppStartup(apiUrl: string, adapters: Adapters): boolean {
  const [isReady, setIsReady] = useState(false);
  const appearance = useSettingsStore((state) => state.appearance);

  useEffect(() => {
    configureApiClient(apiUrl, () => void endSession(adapters.tokenStorage));
    connectQueriesToDevice(adapters);
    void loadStoredState(adapters).then(() => setIsReady(true));
    return useSettingsStore.subscribe((settings) => applyLanguageSetting(settings.language));
  }, [apiUrl, adapters]);

  useEffect(() => (isReady ? persistQueryCacheChanges() : undefined), [isReady]);

  useEffect(() => adapters.setNativeAppearance?.(appearance), [adapters, appearance]);

  // Android keeps the app running when the device language changes.
  useOnForeground(() => applyLanguageSetting(useSettingsStore.getState().language));

  return isReady;
}
