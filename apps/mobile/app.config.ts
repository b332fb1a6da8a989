import type { ExpoConfig } from 'expo/config';

// The stores never let an app change its identifier after the first upload.
const APP_IDENTIFIER = 'app.visatimeline.tracker';

const { EXPO_PUBLIC_API_URL, GOOGLE_IOS_CLIENT_ID, STORE_BUILD } = process.env as Record<
  string,
  string | undefined
>;

/** Returns the host whose links open the app. Both platforms verify only https on port 443. */
function readLinkHost(): string | undefined {
  const host = EXPO_PUBLIC_API_URL?.match(/^https:\/\/([a-z0-9.-]+)\/?$/)?.[1];
  if (!host && STORE_BUILD === 'true') {
    throw new Error(
      "A store build needs EXPO_PUBLIC_API_URL: the server's https origin, with no port or path",
    );
  }
  return host;
}

/** Google's iOS library returns to the app through a URL scheme: its client id, reversed. */
function listGooglePlugins(): NonNullable<ExpoConfig['plugins']> {
  if (!GOOGLE_IOS_CLIENT_ID) return [];
  const iosUrlScheme = GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

const host = readLinkHost();

const appLinkFilter = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  // iOS reads the same paths from the server's apple-app-site-association file.
  data: [
    { scheme: 'https', host, path: '/verify' },
    { scheme: 'https', host, pathPrefix: '/timeline/' },
    { scheme: 'https', host, path: '/timelines' },
  ],
};

const config: ExpoConfig = {
  // The full name would be truncated under the icon.
  name: 'Visa Timeline',
  slug: 'visa-timeline-tracker',
  version: '1.0.0',
  scheme: 'visatimeline',
  userInterfaceStyle: 'automatic',
  primaryColor: '#1E5FC0',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: host ? [`applinks:${host}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#12305C',
    },
    allowBackup: false,
    // Expo's template and libraries request these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: host ? [appLinkFilter] : undefined,
  },
  web: {
    name: 'Visa Timeline Tracker',
    output: 'single',
    lang: 'en-AU',
    favicon: './assets/favicon.png',
  },
  extra: { googleIosClientId: GOOGLE_IOS_CLIENT_ID },
  plugins: [
    ['expo-router', { asyncRoutes: { web: 'production' }, sitemap: false }],
    // Its backup rules also keep the token out of transfers between devices, unlike allowBackup.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: '#F4F5F7',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0D1119' },
      },
    ],
    'expo-apple-authentication',
    ...listGooglePlugins(),
  ],
};

export default config;
