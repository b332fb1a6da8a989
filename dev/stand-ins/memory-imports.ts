import type { ImportSource } from '@visa-timeline/core/api/moderation';
import { type MatchableCase, matchImports } from '@visa-timeline/core/case/match-imports';
import { deriveProgress } from '@visa-timeline/core/case/timeline';
import type { CaseRecord } from '@visa-timeline/core/case/types';
import { SAMPLE_SOURCE } from '../sample-community/sample-source';
import type { MemoryBackend } from './memory-backend';

// The stand-in has no importer: the imported cases that it starts with form one source.

export function listImportedCases({ cases }: MemoryBackend): CaseRecord[] {
  return [...cases.values()].filter(({ source }) => source === 'imported');
}

export function listImportSources(backend: MemoryBackend): ImportSource[] {
  const records = listImportedCases(backend);
  if (records.length === 0) return [];
  const unverifiedCount = records.filter(({ verified }) => !verified).length;
  const importedAt = new Date().toISOString();
  return [{ ...SAMPLE_SOURCE, importedAt, caseCount: records.length, unverifiedCount }];
}

function addProgress(record: CaseRecord): MatchableCase {
  return { ...record, ...deriveProgress(record.milestones) };
}

export function listMatchingImportIds(backend: MemoryBackend, userId: string): string[] {
  const ownCase = backend.findCaseByOwner(userId);
  if (!ownCase) return [];
  return matchImports(addProgress(ownCase), listImportedCases(backend).map(addProgress));
}
