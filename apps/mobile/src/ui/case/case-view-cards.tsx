import type { CaseView } from '@visa-timeline/core/api/cases';
import type { CalendarDate } from '@visa-timeline/core/dates/calendar-date';
import type { ReactNode } from 'react';
import { Card } from '../card';
import { FactList } from '../fact-list';
import { Column } from '../layout';
import { Caption } from '../text';
import { listAnswerFacts } from './case-facts';
import { CaseSummaryCard } from './case-summary-card';
import { MilestoneList } from './milestone-list';

/** Shows every field of `view`. Timeline Detail and the visibility preview both use it. */
export function CaseViewCards({ view, today }: { view: CaseView; today: CalendarDate }): ReactNode {
  const answerFacts = listAnswerFacts(view);
  return (
    <Column gap="md">
      <CaseSummaryCard summary={view} today={today} />
      {view.milestones.length > 0 ? (
        <MilestoneList milestones={view.milestones} today={today} />
      ) : (
        <Caption align="center">No milestones logged yet.</Caption>
      )}
      {answerFacts.length > 0 && (
        <Card>
          <FactList facts={answerFacts} />
        </Card>
      )}
    </Column>
  );
}
