import type { PublishedTimes } from '@visa-timeline/core/api/published-times';

export interface StatsTables {
  publishedTimes: PublishedTimes;
}
