import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { getErrorMessage, NetworkError } from '../../services/service-errors';
import { Banner } from '../../ui/banner';

/** Returns the message of any error that `UnreachableBanner` does not show. */
export function getInlineError(error: Error | null): string | undefined {
  return error && !(error instanceof NetworkError) ? getErrorMessage(error) : undefined;
}

export function UnreachableBanner({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry?: () => void;
}): ReactNode {
  if (!(error instanceof NetworkError)) return null;
  return (
    <Banner
      icon={CloudOff}
      message="Can't reach the server, so you aren't signed in. You can still browse."
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}
