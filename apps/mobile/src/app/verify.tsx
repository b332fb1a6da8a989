export { VerifyLinkScreen as default } from '../features/onboarding/verify-link-screen';
