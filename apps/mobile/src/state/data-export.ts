import type { UseMutationResult } from '@tanstack/react-query';
import { shareFile } from '../platform/share';
import { useCaseSync } from './my-case';
import { useServices } from './services-context';
import { useAction } from './use-action';

export const EXPORT_FILE_NAME = 'visa-timeline-export.json';

export function useDataExport(): UseMutationResult<void, Error, void> {
  const { data } = useServices();
  const caseSync = useCaseSync();
  return useAction(async () => {
    // The export comes from the backend, so pending edits are sent first.
    await caseSync.sync();
    const content = JSON.stringify(await data.exportUserData(), null, 2);
    await shareFile({ name: EXPORT_FILE_NAME, mimeType: 'application/json', content });
  });
}
