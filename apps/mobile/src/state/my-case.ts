import { deriveProgress } from '@visa-timeline/core/case/timeline';
import type { CaseProgress, EditableCase } from '@visa-timeline/core/case/types';
import { atom, useAtomValue } from 'jotai';
import type { CaseSync } from './sync/case-sync';
import { type DeviceRecord, projectCase } from './sync/device-record';

/** The user's case with the pending edits applied. */
export interface MyCase extends EditableCase, CaseProgress {
  /** Null until the backend has confirmed the case. */
  label: string | null;
}

/** Both are null for a visitor. The record is also null while storage is being read. */
export const caseSyncAtom = atom<CaseSync | null>(null);
export const deviceRecordAtom = atom<DeviceRecord | null>(null);
/** Why the latest sync failed. Null after a success. */
export const syncErrorAtom = atom<Error | null>(null);

const myCaseAtom = atom((get): MyCase | null | undefined => {
  if (!get(caseSyncAtom)) return null;
  const record = get(deviceRecordAtom);
  if (!record) return undefined;
  const projected = projectCase(record);
  if (!projected) return record.syncCount > 0 ? null : undefined;
  return {
    ...projected,
    ...deriveProgress(projected.milestones),
    label: record.confirmed?.label ?? null,
  };
});

/** Returns null if there is no case, and undefined while that is unknown. */
export function useMyCase(): MyCase | null | undefined {
  return useAtomValue(myCaseAtom);
}

export function useDeviceRecord(): DeviceRecord | null {
  return useAtomValue(deviceRecordAtom);
}

export function useSyncError(): Error | null {
  return useAtomValue(syncErrorAtom);
}

export function useCaseSync(): CaseSync {
  const caseSync = useAtomValue(caseSyncAtom);
  if (!caseSync) throw new Error('useCaseSync requires a signed-in user');
  return caseSync;
}

/** Returns true while a signed-in user's record is being read from the device. */
export function useIsRecordLoading(): boolean {
  const record = useDeviceRecord();
  const syncError = useSyncError();
  return useAtomValue(caseSyncAtom) !== null && record === null && syncError === null;
}
