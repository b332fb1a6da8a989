import { isRunningInExpoGo } from 'expo';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { createNonce, type ProviderButtonProps, type ProviderCredential } from './provider-sign-in';

export async function isAppleSignInAvailable(): Promise<boolean> {
  // In Expo Go a token's audience is Expo Go itself, which the backend refuses.
  return !isRunningInExpoGo() && (await isAvailableAsync());
}

async function requestAppleCredential(): Promise<ProviderCredential | null> {
  const { nonce, digest } = await createNonce();
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      nonce: digest,
      requestedScopes: [AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken || !authorizationCode)
      throw new Error("Apple's credential has no identityToken or no authorizationCode");
    return { type: 'apple', idToken: identityToken, nonce, authorizationCode };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

export function AppleButton({ width, isDark, onSignIn }: ProviderButtonProps): ReactNode {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthenticationButtonStyle[isDark ? 'WHITE' : 'BLACK']}
      cornerRadius={4}
      style={{ width, height: 44 }}
      onPress={() => onSignIn(requestAppleCredential)}
    />
  );
}
