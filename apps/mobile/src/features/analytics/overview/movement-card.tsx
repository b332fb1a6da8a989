import {
  type Movement,
  MOVEMENT_WINDOWS,
  type MovementWindow,
} from '@visa-timeline/core/api/statistics';
import { formatNumber, selectNounForm } from '@visa-timeline/core/text/format-count';
import { type ReactNode, useState } from 'react';
import { Card } from '../../../ui/card';
import { Row, SplitRow } from '../../../ui/layout';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Heading, Text } from '../../../ui/text';
import { Figure } from '../count-links';

const WINDOW_OPTIONS = MOVEMENT_WINDOWS.map((value) => ({
  value,
  label: `${value} d`,
  description: `${value} days`,
}));

function formatChange(change: number): string {
  if (change === 0) return '±0';
  return `${change > 0 ? '+' : '−'}${formatNumber(Math.abs(change))}`;
}

function MovementFigures({ grants, openCaseChange }: Movement): ReactNode {
  const changeFigure = (
    <Figure
      value={formatChange(openCaseChange)}
      label={selectNounForm(Math.abs(openCaseChange), 'open case')}
    />
  );
  if (grants.count === 0) {
    return (
      <>
        <Text color="muted">No movement recorded</Text>
        {openCaseChange !== 0 && changeFigure}
      </>
    );
  }
  return (
    <Row wrap gap="xxl" style={{ rowGap: 0 }}>
      <Figure
        value={formatNumber(grants.count)}
        label={selectNounForm(grants.count, 'grant')}
        color="success"
        cases={grants}
      />
      {changeFigure}
    </Row>
  );
}

export function MovementCard({ movements }: { movements: Movement[] }): ReactNode {
  const [windowDays, setWindowDays] = useState<MovementWindow>(30);
  const movement = movements.find((candidate) => candidate.windowDays === windowDays);
  return (
    <Card>
      <SplitRow>
        <Heading>Movement</Heading>
        <SegmentedControl
          label="Movement period"
          options={WINDOW_OPTIONS}
          value={windowDays}
          onChange={setWindowDays}
        />
      </SplitRow>
      {movement && <MovementFigures {...movement} />}
    </Card>
  );
}
