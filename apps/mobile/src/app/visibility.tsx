export { VisibilityScreen as default } from '../features/my-case/details/visibility-screen';
