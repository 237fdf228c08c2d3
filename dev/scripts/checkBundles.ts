/** Fails when an exported phone bundle contains development code or exceeds the size limit. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e)\/|\/react-native-web\//;

function checkBundle(exportDirectory: string, platform: string): void {
  const directory = path.join(exportDirectory, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert(fileName, `${directory} has no Hermes bytecode`);
  const bundlePath = path.join(directory, fileName);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  assert(sources.includes('/src/App.tsx'), 'source map paths are not relative to the project root');
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );

  const { size } = statSync(bundlePath);
  assert(
    size < MAX_BYTECODE_BYTES,
    `${platform} bytecode has ${size} bytes, above ${MAX_BYTECODE_BYTES}`,
  );
  console.log(`${platform}: ${(size / 1e6).toFixed(1)} MB of bytecode, no development code`);
}

for (const platform of ['ios', 'android']) checkBundle(process.argv[2] ?? 'dist', platform);
