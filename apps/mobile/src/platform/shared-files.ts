import { File, Paths } from 'expo-file-system';

/** Deletes the copy that `shareFile` leaves for the receiving app to read. */
export function deleteSharedFile(name: string): void {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
}
