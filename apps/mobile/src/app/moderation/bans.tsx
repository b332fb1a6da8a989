export { BansScreen as default } from '../../features/moderation/bans-screen';
