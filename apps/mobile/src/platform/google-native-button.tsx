import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import type { ReactNode } from 'react';
import type { GoogleButtonProps, ProviderCredential } from './provider-sign-in';

interface ClientIds {
  webClientId: string;
  iosClientId: string | undefined;
}

async function requestGoogleCredential(clientIds: ClientIds): Promise<ProviderCredential | null> {
  GoogleSignin.configure(clientIds);
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  const { idToken } = response.data;
  if (!idToken) throw new Error("Google's response has no idToken: check webClientId");
  // The backend accepts a token once, and a signed-in library would return this one again.
  await GoogleSignin.signOut();
  return { type: 'google', idToken };
}

export default function GoogleNativeButton({
  width,
  isDark,
  onSignIn,
  ...clientIds
}: GoogleButtonProps & ClientIds): ReactNode {
  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color={isDark ? 'dark' : 'light'}
      style={{ width }}
      onPress={() => onSignIn(() => requestGoogleCredential(clientIds))}
    />
  );
}
