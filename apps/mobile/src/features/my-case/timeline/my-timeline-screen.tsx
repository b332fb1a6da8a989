import { formatShareText } from '@visa-timeline/core/case/share-text';
import { buildOwnCaseQuery } from '@visa-timeline/core/statistics/own-case-query';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { isActiveOnlyAtom } from '../../../state/analytics-filters';
import { type MyCase, useCaseSync, useDeviceRecord } from '../../../state/my-case';
import { usePlaceInLine } from '../../../state/statistics-queries';
import { useToday } from '../../../state/today';
import { shareWithFeedback, usePublicLink } from '../../../state/use-share';
import { Button, IconButton } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';
import { CaseGate } from '../case-gate';
import { Celebration } from './celebration';
import { CommunityUpdates } from './community-updates';
import { DatesToWatch } from './dates-to-watch';
import { MyMilestones } from './my-milestones';
import { OpenCaseActions } from './open-case-actions';
import { OutcomeCard } from './outcome-card';
import { RefusedEditCard } from './refused-edit-card';
import { StorageNotices } from './storage-notices';
import { SyncStatus, UnsyncedVisibilityBanner } from './sync-status';
import { WaitSummary } from './wait-summary';

const TITLE = 'My Timeline';

function openCaseDetails(): void {
  router.push('/case');
}

function openMilestoneEditor(): void {
  router.push('/milestone');
}

function RefusedEdits(): ReactNode {
  return useDeviceRecord()?.refused.map((refused) => (
    <RefusedEditCard key={refused.edit.id} {...refused} />
  ));
}

function NoCaseScreen(): ReactNode {
  return (
    <Screen kind="tab" title={TITLE}>
      <StorageNotices />
      <RefusedEdits />
      <EmptyState
        icon={Route}
        title="Start your timeline"
        message="Enter your stream, occupation and dates, or paste the timeline you already keep."
        action={{ label: 'Add my case', onPress: openCaseDetails }}
      />
    </Screen>
  );
}

function CaseScreen({ myCase }: { myCase: MyCase }): ReactNode {
  const today = useToday();
  const caseSync = useCaseSync();
  const placeInLine = usePlaceInLine({
    ...buildOwnCaseQuery(myCase),
    activeOnly: useAtomValue(isActiveOnlyAtom),
  });
  const link = usePublicLink(`/timeline/${myCase.id}`);

  function shareTimeline(): void {
    shareWithFeedback(formatShareText(myCase, myCase.visibility === 'private' ? null : link));
  }

  return (
    <>
      <Screen
        kind="tab"
        title={TITLE}
        onRefresh={() => Promise.all([caseSync.sync(), placeInLine.refresh()])}
        actions={
          <>
            <IconButton icon={Share} label="Share my timeline" onPress={shareTimeline} />
            <IconButton icon={Pencil} label="Edit case details" onPress={openCaseDetails} />
          </>
        }
      >
        <StorageNotices />
        <UnsyncedVisibilityBanner />
        <RefusedEdits />
        <WaitSummary myCase={myCase} placeInLine={placeInLine.data} today={today} />
        {myCase.milestones.length === 0 ? (
          <EmptyState
            icon={Flag}
            title="Add your first milestone"
            message="A skills assessment, the nomination or the visa lodgement: whatever has happened so far."
            action={{ label: 'Add milestone', onPress: openMilestoneEditor }}
          />
        ) : (
          <>
            {myCase.closedAt ? (
              <OutcomeCard myCase={myCase} />
            ) : (
              <OpenCaseActions myCase={myCase} />
            )}
            <MyMilestones myCase={myCase} forecast={placeInLine.data?.forecast} today={today} />
          </>
        )}
        {myCase.closedAt && (
          <Button
            variant="plain"
            icon={Plus}
            label="Add an earlier milestone"
            onPress={openMilestoneEditor}
          />
        )}
        <DatesToWatch milestones={myCase.milestones} today={today} />
        <CommunityUpdates />
        <SyncStatus myCase={myCase} />
      </Screen>
      <Celebration />
    </>
  );
}

export function MyTimelineScreen(): ReactNode {
  return (
    <CaseGate kind="tab" title={TITLE}>
      {(myCase) => (myCase ? <CaseScreen myCase={myCase} /> : <NoCaseScreen />)}
    </CaseGate>
  );
}
