import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Machipit',
  slug: 'machipit-preview',
  platforms: ['web'],
  web: { favicon: '../assets/favicon.png' },
};

export default config;
