export { BlocksScreen as default } from '../features/settings/blocks-screen';
