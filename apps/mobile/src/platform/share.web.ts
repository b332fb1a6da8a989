import type * as native from './share';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export const shareText: typeof native.shareText = async (text) => {
  if (typeof navigator.share !== 'function') {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: Error) => {
    // Closing the share sheet rejects with an AbortError.
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
};

export const shareFile: typeof native.shareFile = ({ name, mimeType, content }) => {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  anchor.download = name;
  anchor.click();
  setTimeout(() => URL.revokeObjectURL(anchor.href), DOWNLOAD_URL_LIFETIME_MS);
  return Promise.resolve();
};

export const openFile: typeof native.openFile = shareFile;
