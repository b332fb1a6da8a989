export { MilestoneScreen as default } from '../features/my-case/milestone/milestone-screen';
