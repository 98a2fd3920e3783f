import type { PDFDocumentProxy } from 'pdfjs-dist';

interface Message {
  chunk?: { items?: unknown };
}
type Listener = (event: { data: Message }) => void;

/** Node 20 lacks this, and pdf.js needs it. It can go once Node 22 is the minimum. */
function withResolvers<T>() {
  const deferred = {} as PromiseWithResolvers<T>;
  deferred.promise = new Promise<T>((resolve, reject) => {
    deferred.resolve = resolve;
    deferred.reject = reject;
  });
  return deferred;
}

/** pdf.js's own in-thread port calls structuredClone(x, null), on which Expo's polyfill throws. */
function port(mine: Set<Listener>, theirs: Set<Listener>) {
  return {
    postMessage(message: Message) {
      // The worker empties its text chunk right after posting it; without this copy every page is blank.
      const data = message.chunk?.items ? { ...message, chunk: { ...message.chunk } } : message;
      void Promise.resolve().then(() => theirs.forEach((listener) => listener({ data })));
    },
    addEventListener(_type: string, listener: Listener, options?: { signal?: AbortSignal }) {
      mine.add(listener);
      options?.signal?.addEventListener('abort', () => mine.delete(listener));
    },
  };
}

/** Serves pdf.js the predefined CJK encodings from the bundle. They load only when a font asks for one. */
class BundledCharacterMaps {
  async fetch({ name }: { name: string }) {
    const { maps }: { maps: Record<string, string> } = require('../../assets/character-maps.json');
    const packed = maps[name];
    if (!packed) throw new Error(`No character map is named ${name}.`);
    return { cMapData: Uint8Array.from(atob(packed), (byte) => byte.charCodeAt(0)), isCompressed: true };
  }
}

async function loadLibrary() {
  Promise.withResolvers ??= withResolvers;
  const [{ getDocument, PDFWorker }, { WorkerMessageHandler }] = await Promise.all([
    import('pdfjs-dist/build/pdf.mjs'),
    import('pdfjs-dist/build/pdf.worker.mjs'),
  ]);
  const [near, far] = [new Set<Listener>(), new Set<Listener>()];
  WorkerMessageHandler.initializeFromPort(port(far, near));
  return { getDocument, worker: PDFWorker.fromPort({ port: port(near, far) as unknown as Worker, verbosity: 0 }) };
}
let library: ReturnType<typeof loadLibrary> | undefined;

/**
 * Opens a PDF on the calling thread, since Hermes has no workers. pdf.js loads on first use, and from its modern
 * builds: the legacy ones replace the whole app's JSON functions with slow ones.
 */
export async function withDocument<T>(
  bytes: Uint8Array,
  password: string | undefined,
  work: (document: PDFDocumentProxy) => Promise<T>,
): Promise<T> {
  const { getDocument, worker } = await (library ??= loadLibrary());
  const task = getDocument({
    // pdf.js refuses a Node Buffer, so hand it a plain view of the same memory.
    data: new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength),
    password,
    worker,
    verbosity: 0,
    isEvalSupported: false,
    disableFontFace: true,
    // Nothing is drawn, so this only spares pdf.js the search for its own copies of the standard fonts.
    useSystemFonts: true,
    useWorkerFetch: false,
    CMapReaderFactory: BundledCharacterMaps,
  });
  try {
    return await work(await task.promise);
  } finally {
    await task.destroy();
  }
}
