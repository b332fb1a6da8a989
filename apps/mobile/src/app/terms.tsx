export { TermsScreen as default } from '../features/settings/legal/terms-screen';
