import type * as native from './shared-files';

/** A download leaves no copy in the app's storage. */
export const deleteSharedFile: typeof native.deleteSharedFile = () => undefined;
