import type { OpenStage } from '@visa-timeline/core/case/enums';
import { useIsDark } from '../theme';

const LIGHT_STAGE_COLORS: Record<OpenStage, string> = {
  skills_assessment: '#B9C0CC',
  nomination_lodged: '#6F7B91',
  nomination_approved: '#12305C',
  visa_lodged: '#8FB3E8',
  health_checks: '#1E5FC0',
  biometrics: '#8A5CC7',
  further_info_requested: '#D9820B',
  further_info_provided: '#D68BC0',
};

const DARK_STAGE_COLORS: Record<OpenStage, string> = {
  ...LIGHT_STAGE_COLORS,
  skills_assessment: '#4A5568',
  nomination_approved: '#DCE8FB',
  visa_lodged: '#3D5F96',
  health_checks: '#8AB6FF',
  further_info_requested: '#F5BE6B',
};

export function useStageColors(): Record<OpenStage, string> {
  return useIsDark() ? DARK_STAGE_COLORS : LIGHT_STAGE_COLORS;
}
