/** Starts an API server and the app together. The first argument selects one of MODES. */
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';
import which from 'which';

import { assertPortIsFree, waitUntilReachable } from './network';

const GO_SERVER = 'go -C server run ./dev';
const PREVIEW = 'expo start dev --localhost';

const MODES = {
  preview: { server: GO_SERVER, app: PREVIEW },
  stub: { server: 'tsx dev/stub/server.ts', app: PREVIEW },
  device: { server: GO_SERVER, app: 'expo start --dev-client' },
  ios: { server: GO_SERVER, app: 'expo run:ios' },
  android: { server: GO_SERVER, app: 'expo run:android' },
};

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? '127.0.0.1'
  );
}

async function startProcesses({ server, app }: (typeof MODES)[keyof typeof MODES]): Promise<void> {
  const isPreview = app === PREVIEW;
  const httpAddr = process.env.HTTP_ADDR ?? (isPreview ? '127.0.0.1:8080' : '0.0.0.0:8080');
  const apiPort = Number(httpAddr.split(':').at(-1));
  const appPort = Number(process.env.APP_PORT ?? 8081);
  const apiUrl = `http://${isPreview ? '127.0.0.1' : findLanAddress()}:${apiPort}`;
  const appUrl = `http://localhost:${appPort}`;

  await assertPortIsFree(apiPort, 'HTTP_ADDR');
  await assertPortIsFree(appPort, 'APP_PORT');
  if (server === GO_SERVER) {
    if (!which.sync('go', { nothrow: true }))
      throw new Error('Go was not found on PATH. Install Go 1.26 or later.');
    console.log('Compiling the server. The first build takes about two minutes.');
  }

  const serverEnv = {
    HTTP_ADDR: httpAddr,
    PREVIEW_ORIGINS: `${appUrl},http://127.0.0.1:${appPort}`,
  };
  const appEnv = {
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? apiUrl,
    EXPO_NO_TELEMETRY: '1',
    // The preview needs neither an Expo account nor the native debugger.
    ...(isPreview && { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' }),
  };
  const { result } = concurrently(
    [
      { name: 'server', command: server, env: serverEnv },
      // Expo prints its QR code and asks for a device only on a terminal.
      { name: 'app', command: `${app} --port ${appPort}`, env: appEnv, raw: !isPreview },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );

  await Promise.all([
    waitUntilReachable(`${apiUrl}/healthz`),
    waitUntilReachable(`${appUrl}/status`),
  ]);
  console.log(`
Machipit is ready.
  App:         ${isPreview ? appUrl : 'open the development build on your phone'}
  API:         ${apiUrl}
  Test logins: owner@example.com, staff@example.com
`);
}

startProcesses(MODES[process.argv[2] as keyof typeof MODES]).catch((error: Error) => {
  console.error(`Error: ${error.message}`);
  process.exit(1);
});
