import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files, IncomingFile } from '../files';

function incoming(file: File, name: string, isOurCopy: boolean): IncomingFile {
  return {
    name,
    size: file.size,
    read: () => file.bytes(),
    discard() {
      if (isOurCopy && file.exists) file.delete();
    },
  };
}

export const deviceFiles: Files = {
  async pick(type, options) {
    const { assets } = await getDocumentAsync({ type, multiple: options?.multiple });
    return (assets ?? []).map(({ uri, name }) => incoming(new File(uri), name, true));
  },

  async open(uri) {
    const file = new File(uri);
    // iOS hands over a copy in the app's inbox; Android lends the original.
    return incoming(file, file.name, /^file:.*Inbox\/[^/]+$/.test(uri));
  },

  async share({ name, mimeType, text }) {
    // The receiving app may read the file after the sheet closes, so each share clears the one before.
    const outbox = new Directory(Paths.cache, 'outbox');
    if (outbox.exists) outbox.delete();
    outbox.create();
    const file = new File(outbox, name);
    file.create();
    file.write(text);
    const unmarked = (content: string) => content.replace(/^\ufeff/, '');
    if (unmarked(await file.text()) !== unmarked(text))
      throw new Error('The file could not be written in full. Free some space and try again.');
    await shareAsync(file.uri, { mimeType });
  },
};
