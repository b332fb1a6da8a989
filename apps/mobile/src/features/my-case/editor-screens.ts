export { CaseDetailsScreen } from './details/case-details-screen';
export { VisibilityScreen } from './details/visibility-screen';
export { MilestoneScreen } from './milestone/milestone-screen';
