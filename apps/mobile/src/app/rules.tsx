export { RulesScreen as default } from '../features/settings/rules-screen';
