import { createLazyScreen } from '../../ui/lazy-screen';

export default createLazyScreen(
  () => import('../../features/community/list-screens'),
  'CommunityScreen',
);
