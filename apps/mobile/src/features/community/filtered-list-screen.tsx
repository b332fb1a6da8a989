import { caseFilterSchema } from '@visa-timeline/core/api/case-list';
import { router, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenFrame } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CaseList, CaseListToolbar } from './case-list';
import { describeFilter } from './describe-filter';

/** The list behind a count or a shared link. Its filter is the route's query, and nothing else. */
export function FilteredListScreen(): ReactNode {
  const result = caseFilterSchema.validate({ ...useLocalSearchParams() }, { stripUnknown: true });
  if (result.error) {
    return (
      <Screen title="Community">
        <EmptyState
          icon={Unlink}
          title="This link's filters aren't valid"
          action={{ label: 'See all timelines', onPress: () => router.dismissTo('/community') }}
        />
      </Screen>
    );
  }
  return (
    <ScreenFrame title="Community">
      <CaseListToolbar>
        <Text variant="captionStrong" color="accent">
          {describeFilter(result.value).join(' · ') || 'All timelines'}
        </Text>
      </CaseListToolbar>
      <CaseList filter={result.value} />
    </ScreenFrame>
  );
}
