import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Visa Timeline Tracker',
  slug: 'visa-timeline-tracker',
  version: '1.0.0',
  scheme: 'visatimeline',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', lang: 'en-AU' },
  plugins: [['expo-router', { asyncRoutes: { web: 'production' }, sitemap: false }]],
};

export default config;
