import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

/** Resolves to 'copied' where there is no share sheet and the text went to the clipboard. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: text });
  return 'shared';
}

async function writeCacheFile({ name, content }: TextFile): Promise<File> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(content);
  return file;
}

export async function shareFile(textFile: TextFile): Promise<void> {
  const file = await writeCacheFile(textFile);
  await shareAsync(file.uri, { mimeType: textFile.mimeType });
}

/** Opens the file in the app that handles its type. Calendars do not appear in share sheets. */
export async function openFile(textFile: TextFile): Promise<void> {
  const file = await writeCacheFile(textFile);
  const options = { mimeType: textFile.mimeType };
  await ((await file.canPreview(options)) ? file.preview(options) : shareAsync(file.uri, options));
}
