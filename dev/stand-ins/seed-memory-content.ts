import type { SampleContent } from '../sample-community/simulate-content';
import type { MemoryBackend } from './memory-backend';

export function seedMemoryContent(
  { cases, community }: MemoryBackend,
  content: SampleContent,
): void {
  for (const record of content.importedCases) cases.set(record.id, record);
  for (const comment of content.comments) community.insertComment(comment);
  for (const { commentId, reporterId, reason } of content.reports) {
    community.insertReport({ commentId }, reporterId, reason);
  }
}
