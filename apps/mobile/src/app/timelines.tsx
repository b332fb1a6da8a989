export { FilteredListScreen as default } from '../features/community/filtered-list-screen';
