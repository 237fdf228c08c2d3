import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { sampleArea } from '../dev/stub/samples';
import { StubApi } from '../dev/stub/StubApi';
import { App } from '../src/App';
import { navigationRef } from '../src/navigation/navigationRef';
import { queryClient } from '../src/services/queryClient';
import { useSearchStore } from '../src/stores/searchStore';
import { useSessionStore } from '../src/stores/sessionStore';
import { useSettingsStore } from '../src/stores/settingsStore';
import { createFakeAdapters } from './fakeAdapters';

const CACHE_WRITE_DELAY_MS = 3000;

/** The stub server and the fake device of the current test. */
export let api;
export let adapters;

export const user = userEvent.setup();

function clearMemory() {
  queryClient.clear();
  for (const store of [useSettingsStore, useSearchStore, useSessionStore]) {
    store.setState(store.getInitialState(), true);
  }
}

beforeEach(async () => {
  api = new StubApi();
  adapters = createFakeAdapters();
  global.fetch = (input, init) => api.handleRequest(new Request(input, init));
  clearMemory();
  await AsyncStorage.clear();
});

afterEach(() => waitForCacheWrite());

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function waitForCacheWrite() {
  return advanceTime(CACHE_WRITE_DELAY_MS);
}

async function mountApp() {
  render(
    <SafeAreaProvider>
      <App apiUrl="http://api.test" adapters={adapters} />
    </SafeAreaProvider>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Shows a stack screen or a tab by its route name. */
export async function openRoute(name, params) {
  const isStackRoute = navigationRef.getRootState().routeNames.includes(name);
  await act(async () =>
    isStackRoute
      ? navigationRef.navigate(name, params)
      : navigationRef.navigate('Tabs', { screen: name }, { pop: true }),
  );
}

/** Starts the whole app in Chiyoda-ku, as a guest unless `account` is given, and opens `route`. */
export async function launchApp({ route, params, account, settings, search } = {}) {
  useSettingsStore.setState({ area: sampleArea, ...settings });
  useSearchStore.setState({ ...search });
  if (account) {
    useSessionStore.setState({ user: account });
    await adapters.tokenStorage.writeToken(account.email);
  }
  await mountApp();
  if (route) await openRoute(route, params);
}

/** Ends the process and starts it again: only what was written to storage remains. */
export async function restartApp() {
  await waitForCacheWrite();
  screen.unmount();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  clearMemory();
  await AsyncStorage.multiSet(storedEntries);
  await mountApp();
}

export function setOnline(isOnline) {
  return act(async () => adapters.setOnline(isOnline));
}

export async function pressButton(name) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name) {
  await user.press(await screen.findByRole('radio', { name }));
}

/** Replaces the text of the field named `label`. */
export async function fillField(label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}
