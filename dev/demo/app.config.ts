import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Visa Timeline Tracker demo',
  slug: 'visa-timeline-tracker-demo',
  scheme: 'visatimelinedemo',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', lang: 'en-AU' },
};

export default config;
