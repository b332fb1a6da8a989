export { ImportScreen as default } from '../../../features/moderation/import-screen';
