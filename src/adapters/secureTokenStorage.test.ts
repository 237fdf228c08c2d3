import { secureTokenStorage } from './secureTokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

test('a written token is read back', async () => {
  await secureTokenStorage.writeToken('token');

  expect(await secureTokenStorage.readToken()).toBe('token');
});

test('a deleted token reads as null', async () => {
  await secureTokenStorage.writeToken('token');

  await secureTokenStorage.deleteToken();

  expect(await secureTokenStorage.readToken()).toBeNull();
});
