import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, useWindowDimensions } from 'react-native';
import { AppleButton, isAppleSignInAvailable } from '../../platform/apple-sign-in';
import { GoogleButton, isGoogleSignInAvailable } from '../../platform/google-sign-in';
import type { RequestCredential } from '../../platform/provider-sign-in';
import { useConfigQuery } from '../../state/config-query';
import { useServices } from '../../state/services-context';
import { useSubmission } from '../../state/use-submission';
import { Banner } from '../../ui/banner';
import { Column, Divider, Row } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { SPACING, useColors, useIsDark } from '../../ui/theme';
import { getInlineError, UnreachableBanner } from './sign-in-errors';

// Google draws no wider button.
const MAX_BUTTON_WIDTH = 400;

function useIsOffered(isConfigured: boolean, isAvailable: () => Promise<boolean>): boolean {
  const [isSupported, setIsSupported] = useState(false);
  useEffect(() => {
    if (isConfigured) isAvailable().then(setIsSupported, () => setIsSupported(false));
  }, [isConfigured, isAvailable]);
  return isConfigured && isSupported;
}

function OrDivider(): ReactNode {
  const line = (
    <Column fill>
      <Divider />
    </Column>
  );
  return (
    <Row gap="md">
      {line}
      <Caption>or</Caption>
      {line}
    </Row>
  );
}

/** Shows a button for each provider that the backend configures and this device supports. */
export function ProviderButtons(): ReactNode {
  const { auth } = useServices();
  const { googleClientId = null, hasAppleSignIn = false } = useConfigQuery().data ?? {};
  const hasGoogle = useIsOffered(googleClientId !== null, isGoogleSignInAvailable);
  const hasApple = useIsOffered(hasAppleSignIn, isAppleSignInAvailable);
  const { accent } = useColors();
  const { submit, isPending, error } = useSubmission(
    async (requestCredential: RequestCredential) => {
      const credential = await requestCredential();
      if (credential) await auth.signIn(credential);
    },
  );
  const buttonProps = {
    width: Math.min(MAX_BUTTON_WIDTH, useWindowDimensions().width - 2 * SPACING.lg),
    isDark: useIsDark(),
    onSignIn: submit,
  };
  const inlineError = getInlineError(error);
  if (!hasGoogle && !hasApple) return null;

  return (
    <Column gap="md">
      <OrDivider />
      <Column gap="sm" align="center">
        {hasApple && <AppleButton {...buttonProps} />}
        {hasGoogle && googleClientId !== null && (
          <GoogleButton {...buttonProps} webClientId={googleClientId} />
        )}
        {isPending && <ActivityIndicator aria-label="Signing in" color={accent} />}
      </Column>
      {inlineError !== undefined && <Banner tone="danger" message={inlineError} />}
      <UnreachableBanner error={error} />
    </Column>
  );
}
