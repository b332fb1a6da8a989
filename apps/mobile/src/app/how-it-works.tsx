export { HowItWorksScreen as default } from '../features/analytics/how-it-works-screen';
