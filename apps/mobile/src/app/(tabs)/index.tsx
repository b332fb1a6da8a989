export { MyTimelineScreen as default } from '../../features/my-case/timeline/my-timeline-screen';
