export { PrivacyScreen as default } from '../features/settings/legal/privacy-screen';
