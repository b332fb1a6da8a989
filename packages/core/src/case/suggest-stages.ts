import { type Stage, STAGES } from './enums';
import { getMaxStageCount } from './milestone-rules';
import { findMilestone, findOpenRequests } from './timeline';
import type { DatedStage } from './types';

function predictNextStage(milestones: readonly DatedStage[]): Stage {
  const hasStage = (stage: Stage): boolean => findMilestone(milestones, stage) !== undefined;
  if (findOpenRequests(milestones).length > 0) return 'further_info_provided';
  if (!hasStage('visa_lodged'))
    return hasStage('nomination_lodged') ? 'visa_lodged' : 'nomination_lodged';
  if (hasStage('nomination_approved')) return 'visa_granted';
  return hasStage('health_checks') ? 'nomination_approved' : 'health_checks';
}

/** Returns the stages that `milestones` has room for, the likely next one first. */
export function suggestStages(milestones: readonly DatedStage[]): Stage[] {
  return Array.from(new Set([predictNextStage(milestones), ...STAGES])).filter(
    (stage) =>
      milestones.filter((milestone) => milestone.stage === stage).length < getMaxStageCount(stage),
  );
}
