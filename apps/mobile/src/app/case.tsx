export { CaseDetailsScreen as default } from '../features/my-case/details/case-details-screen';
