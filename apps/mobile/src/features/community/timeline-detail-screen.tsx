import { useLocalSearchParams } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useCaseView } from '../../state/case-queries';
import { useToday } from '../../state/today';
import { CaseViewCards } from '../../ui/case/case-view-cards';
import { EmptyState } from '../../ui/empty-state';
import { RemoteContent } from '../../ui/remote-content';
import { Screen } from '../../ui/screen';
import { ComparisonCard } from './comparison-card';
import { ShareLinkButton } from './share-link-button';

export function TimelineDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const remote = useCaseView(id);
  const today = useToday();
  const isShareable = remote.data && remote.data.visibility !== 'private';
  return (
    <Screen
      title="Timeline"
      onRefresh={remote.refresh}
      actions={isShareable && <ShareLinkButton path={`/timeline/${id}`} />}
    >
      <RemoteContent remote={remote}>
        {(view) =>
          view ? (
            <>
              <CaseViewCards view={view} today={today} />
              <ComparisonCard view={view} />
            </>
          ) : (
            <EmptyState
              icon={EyeOff}
              title="You can't view this timeline"
              message="It's private, or it has been deleted."
            />
          )
        }
      </RemoteContent>
    </Screen>
  );
}
