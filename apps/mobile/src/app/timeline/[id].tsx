export { TimelineDetailScreen as default } from '../../features/community/timeline-detail-screen';
