import type * as native from './apple-sign-in';

// Only the iOS app offers Apple sign-in.

export const isAppleSignInAvailable: typeof native.isAppleSignInAvailable = () =>
  Promise.resolve(false);

export const AppleButton: typeof native.AppleButton = () => null;
