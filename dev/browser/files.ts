import { getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';
import { routeIncomingLink } from '@/stores/incomingFiles';
import type { Files, IncomingFile } from '@/services/files';

let dropped: File | undefined;

function incoming(file: File): IncomingFile {
  return { name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()), discard() {} };
}

/** Dropping a file on the page stands in for "Open with Crosscheck". */
export function openDroppedFiles(): void {
  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    event.preventDefault();
    dropped = event.dataTransfer?.files[0];
    if (dropped) router.push(routeIncomingLink({ path: `file:///${dropped.name}` }));
  });
}

export const browserFiles: Files = {
  async pick(type, options) {
    const { assets } = await getDocumentAsync({ type, multiple: options?.multiple, base64: false });
    return (assets ?? []).flatMap(({ file }) => (file ? incoming(file) : []));
  },

  async open(uri) {
    if (!dropped) throw new Error(`${uri} was not dropped on this page.`);
    return incoming(dropped);
  },

  async share({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },

  // A page keeps no copies.
  deleteCopies() {},
};
