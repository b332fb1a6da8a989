export { NotFoundScreen as default } from '../ui/error-screens';
