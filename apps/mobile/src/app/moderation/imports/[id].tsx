import { createLazyScreen } from '../../../ui/lazy-screen';

export default createLazyScreen(
  () => import('../../../features/moderation/moderation-screens'),
  'ImportScreen',
);
