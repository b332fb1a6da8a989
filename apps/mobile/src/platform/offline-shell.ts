/** A phone app is installed with all its code, so there is nothing to store. */
export function installOfflineShell(): void {}
