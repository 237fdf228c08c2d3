import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/api/openapi.yaml',
  output: 'src/services/generated',
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-fetch', throwOnError: true },
    { name: 'zod', dates: { offset: true }, requests: false },
    { name: '@hey-api/sdk', responseStyle: 'data', validator: { response: true } },
  ],
});
