import { createLazyScreen } from '../ui/lazy-screen';

export default createLazyScreen(
  () => import('../features/my-case/editor-screens'),
  'MilestoneScreen',
);
