import type { CaseView } from '@visa-timeline/core/api/cases';
import { compareTimelines } from '@visa-timeline/core/case/compare-timelines';
import { STAGE_LABELS } from '@visa-timeline/core/case/labels';
import type { ReactNode } from 'react';
import { useMyCase } from '../../state/my-case';
import { Card } from '../../ui/card';
import { ComparisonTable } from '../../ui/comparison-table';
import { Heading } from '../../ui/text';

function formatDay(day: number | null): string | null {
  return day === null ? null : String(day).replace('-', '−');
}

export function ComparisonCard({ view }: { view: CaseView }): ReactNode {
  const myCase = useMyCase();
  const comparisons =
    myCase && !view.isMine ? compareTimelines(myCase.milestones, view.milestones) : [];
  if (comparisons.length === 0) return null;
  return (
    <Card>
      <Heading>Compared with yours</Heading>
      <ComparisonTable
        caption="Days from lodgement"
        columns={['Theirs', 'Yours']}
        rows={comparisons.map(({ stage, ownDay, otherDay }) => ({
          label: STAGE_LABELS[stage],
          values: [otherDay, ownDay].map(formatDay),
        }))}
      />
    </Card>
  );
}
