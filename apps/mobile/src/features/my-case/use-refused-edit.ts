import { useLocalSearchParams } from 'expo-router';
import { useDeviceRecord } from '../../state/my-case';
import type { RefusedEdit } from '../../state/sync/device-record';

/** Returns the refused edit that the route's `refusedEditId` parameter names. */
export function useRefusedEdit(): RefusedEdit | undefined {
  const { refusedEditId } = useLocalSearchParams<{ refusedEditId?: string }>();
  return useDeviceRecord()?.refused.find(({ edit }) => edit.id === refusedEditId);
}
