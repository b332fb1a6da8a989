import Constants from 'expo-constants';
import { lazy, type ReactNode, Suspense } from 'react';
import { Platform, TurboModuleRegistry } from 'react-native';
import type { GoogleButtonProps } from './provider-sign-in';

// Google's library throws on import where its native module is absent, as in Expo Go.
const GoogleNativeButton = lazy(() => import('./google-native-button'));

function getIosClientId(): string | undefined {
  return Constants.expoConfig?.extra?.googleIosClientId as string | undefined;
}

export function isGoogleSignInAvailable(): Promise<boolean> {
  // An iOS build without a client id also lacks the URL scheme that Google returns through.
  const isConfigured = Platform.OS !== 'ios' || Boolean(getIosClientId());
  return Promise.resolve(isConfigured && Boolean(TurboModuleRegistry.get('RNGoogleSignin')));
}

export function GoogleButton(props: GoogleButtonProps): ReactNode {
  return (
    <Suspense>
      <GoogleNativeButton {...props} iosClientId={getIosClientId()} />
    </Suspense>
  );
}
