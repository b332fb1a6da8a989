import { runExpo } from './expo-process';
import { MODERATOR_EMAIL } from './sample-accounts';

const BUNDLER_PORT = 8082;

console.log(`
Browser:    http://localhost:${BUNDLER_PORT} (a reload resets the demo)
Applicant:  sign in with any e-mail address; the app shows its code
Moderator:  sign in as ${MODERATOR_EMAIL}
`);
runExpo('dev/demo', BUNDLER_PORT);
