import { toast } from 'sonner-native';
import { shareText } from '../platform/share';
import { useConfigQuery } from './config-query';
import { showErrorToast } from './use-action';

/** Returns null until the backend's public address has been fetched once. */
export function usePublicLink(path: string): string | null {
  const publicUrl = useConfigQuery().data?.publicUrl;
  return publicUrl ? `${publicUrl}${path}` : null;
}

export function shareWithFeedback(text: string): void {
  shareText(text).then((result) => {
    if (result === 'copied') toast.success('Copied');
  }, showErrorToast);
}
