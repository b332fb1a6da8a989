import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { shareWithFeedback, usePublicLink } from '../../state/use-share';
import { IconButton } from '../../ui/button';

export function ShareLinkButton({ path }: { path: string }): ReactNode {
  const link = usePublicLink(path);
  return (
    link && <IconButton icon={Share} label="Share a link" onPress={() => shareWithFeedback(link)} />
  );
}
