import { caseFilterSchema } from '@visa-timeline/core/api/case-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useSetAtom } from 'jotai';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { communityFilterAtom } from '../../state/community-filter';
import { Badge } from '../../ui/badge';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { Screen, ScreenFrame } from '../../ui/screen';
import { CaseList, CaseListToolbar } from './case-list';
import { describeFilter } from './describe-filter';

/** The list behind a count or a shared link. Its filter is the route's query, and nothing else. */
export function FilteredListScreen(): ReactNode {
  const result = caseFilterSchema.validate({ ...useLocalSearchParams() }, { stripUnknown: true });
  const setCommunityFilter = useSetAtom(communityFilterAtom);

  function openAllTimelines(): void {
    setCommunityFilter({});
    router.dismissTo('/community');
  }

  if (result.error) {
    return (
      <Screen title="Community">
        <EmptyState
          icon={Unlink}
          title="This link's filters aren't valid"
          action={{ label: 'See all timelines', onPress: openAllTimelines }}
        />
      </Screen>
    );
  }
  return (
    <ScreenFrame title="Community">
      <CaseListToolbar>
        <Row wrap gap="xs">
          {describeFilter(result.value).map((label) => (
            <Badge key={label} label={label} tone="accent" />
          ))}
        </Row>
      </CaseListToolbar>
      <CaseList filter={result.value} onClearFilter={openAllTimelines} />
    </ScreenFrame>
  );
}
