export { PublishedTimesScreen as default } from '../../features/moderation/published-times-screen';
