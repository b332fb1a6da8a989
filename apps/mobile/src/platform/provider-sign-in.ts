import type { AppleProof, IdTokenProof } from '@visa-timeline/core/api/auth';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export type ProviderCredential =
  ({ type: 'google' } & IdTokenProof) | ({ type: 'apple' } & AppleProof);

/** Resolves to null if the user cancels. */
export type RequestCredential = () => Promise<ProviderCredential | null>;

/** Each button is the provider's own, because their branding rules restrict custom ones. */
export interface ProviderButtonProps {
  width: number;
  isDark: boolean;
  onSignIn: (requestCredential: RequestCredential) => void;
}

export interface GoogleButtonProps extends ProviderButtonProps {
  webClientId: string;
}

/** The provider gets `digest`, and the backend gets `nonce`. */
export async function createNonce(): Promise<{ nonce: string; digest: string }> {
  const nonce = randomUUID();
  return { nonce, digest: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
}
