import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files, IncomingFile } from '../files';

const OUTBOX = 'outbox';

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

function deleteFolder(folder: Directory): void {
  if (folder.exists) folder.delete();
}

export const deviceFiles: Files = {
  async pick(type, options) {
    const { assets } = await getDocumentAsync({ type, multiple: options?.multiple });
    return (assets ?? []).map(({ uri, name }) => incoming(new File(uri), name, true));
  },

  async open(uri) {
    const file = new File(uri);
    // An Android address often ends in an id and not a name.
    const name = /\.pdf$/i.test(file.name) ? file.name : 'Shared roster.pdf';
    // iOS hands over a copy in the app's inbox; Android lends the original.
    return incoming(file, name, /^file:.*Inbox\/[^/]+$/.test(uri));
  },

  async share({ name, mimeType, text }) {
    // The receiving app may read the file after the sheet closes, so each share clears the one before.
    const outbox = new Directory(Paths.cache, OUTBOX);
    deleteFolder(outbox);
    outbox.create();
    const file = new File(outbox, name);
    file.create();
    file.write(text);
    const unmarked = (content: string) => content.replace(/^\ufeff/, '');
    if (unmarked(await file.text()) !== unmarked(text))
      throw new Error('The file could not be written in full. Free some space and try again.');
    await shareAsync(file.uri, { mimeType });
  },

  deleteCopies() {
    for (const name of [OUTBOX, 'DocumentPicker']) deleteFolder(new Directory(Paths.cache, name));
    // iOS owns this folder, and lets the app delete only what is in it.
    const inbox = new Directory(Paths.document, 'Inbox');
    if (inbox.exists) inbox.list().forEach((entry) => entry.delete());
  },
};
