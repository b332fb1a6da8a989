import type { PlaceInLineQuery } from '@visa-timeline/core/api/statistics';
import { buildOwnCaseQuery } from '@visa-timeline/core/statistics/own-case-query';
import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { isActiveOnlyAtom, scenarioAtom } from '../../../state/analytics-filters';
import type { MyCase } from '../../../state/my-case';
import { usePlaceInLine } from '../../../state/statistics-queries';
import { RemoteContent } from '../../../ui/remote-content';
import { SwitchRow } from '../../../ui/switch-row';
import { BacklogCard } from './backlog-card';
import { ClosedCaseCard } from './closed-case-card';
import { CohortCard } from './cohort-card';
import { ForecastCard } from './forecast-card';
import { PublishedTimesCard } from './published-times-card';
import { ScenarioCard } from './scenario-card';

export function PlaceInLineTab({ myCase }: { myCase: MyCase | null }): ReactNode {
  const [activeOnly, setActiveOnly] = useAtom(isActiveOnlyAtom);
  const [scenario, setScenario] = useAtom(scenarioAtom);
  const lodgedCase = myCase?.visaLodgedAt ? myCase : null;
  const query: PlaceInLineQuery = lodgedCase
    ? buildOwnCaseQuery(lodgedCase)
    : { stream: myCase?.stream, occupation: myCase?.occupationCode ?? undefined, ...scenario };
  const isWaiting = !lodgedCase?.closedAt;
  const stream = query.stream ?? 'DE';
  const remote = usePlaceInLine({ ...query, stream, activeOnly });

  return (
    <>
      <SwitchRow label="Active users only" value={activeOnly} onChange={setActiveOnly} />
      {!lodgedCase && <ScenarioCard scenario={{ ...query, stream }} onChange={setScenario} />}
      <RemoteContent remote={remote}>
        {({ position, forecast, publishedTimes, backlog }) => (
          <>
            {position && lodgedCase?.closedAt && (
              <ClosedCaseCard myCase={lodgedCase} position={position} />
            )}
            {position && isWaiting && <ForecastCard forecast={forecast} />}
            {isWaiting && (
              <PublishedTimesCard
                stream={stream}
                times={publishedTimes}
                isHeadline={position !== null && !forecast}
              />
            )}
            {position && <CohortCard stream={stream} position={position} isWaiting={isWaiting} />}
            <BacklogCard backlog={backlog} visaLodgedAt={query.visaLodgedAt} />
          </>
        )}
      </RemoteContent>
    </>
  );
}
