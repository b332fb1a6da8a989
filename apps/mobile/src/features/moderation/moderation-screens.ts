export { BansScreen } from './bans-screen';
export { ImportScreen } from './import-screen';
export { LogScreen } from './log-screen';
export { PublishedTimesScreen } from './published-times-screen';
export { HiddenTextScreen, QueueScreen } from './queue-screen';
