import type { Position } from '@visa-timeline/core/api/statistics';
import { formatCount } from '@visa-timeline/core/text/format-count';
import type { ReactNode } from 'react';
import type { MyCase } from '../../../state/my-case';
import { Card } from '../../../ui/card';
import { describePosition } from '../../../ui/case/describe-position';
import { Caption, Heading } from '../../../ui/text';

export function ClosedCaseCard({
  myCase,
  position,
}: {
  myCase: MyCase;
  position: Position;
}): ReactNode {
  const isGranted = myCase.grantedAt !== null;
  return (
    <Card gap="none">
      <Caption>Your wait</Caption>
      <Heading variant="headline" color={isGranted ? 'success' : 'text'}>
        {isGranted ? 'Granted' : 'Closed'} after {formatCount(position.daysWaited, 'day')}
      </Heading>
      {isGranted && position.cohort.percentiles && <Caption>{describePosition(position)}</Caption>}
    </Card>
  );
}
