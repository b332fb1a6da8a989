export { CommunityScreen } from './community-screen';
export { FilteredListScreen } from './filtered-list-screen';
