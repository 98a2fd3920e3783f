import { useEffect, useRef, useState } from 'react';
import { extractPages, PdfRefusal, refuseOversize, type Page, type PdfFault, type PdfLimits } from '@/lib/pdf';
import type { IncomingFile } from '@/services/files';
import { createPause } from './pause';

export interface ReadFile {
  name: string;
  pages: Page[];
}

export type Reading =
  | { step: 'choosing' }
  | { step: 'reading'; name: string; pagesRead: number; pageCount?: number }
  | { step: 'locked'; name: string; bytes: Uint8Array; wrongPassword: boolean }
  | { step: 'refused'; name: string; fault: Exclude<PdfFault, 'password'> }
  | ({ step: 'read' } & ReadFile);

/** Takes a PDF from chosen to read, with progress, a password if it needs one, and cancelling. Nothing is stored. */
export function usePdfReading(limits: PdfLimits) {
  const [reading, setReading] = useState<Reading>({ step: 'choosing' });
  const current = useRef<AbortController>(undefined);
  useEffect(() => () => current.current?.abort(), []);

  async function read(name: string, load: () => Promise<Uint8Array>, password?: string) {
    current.current?.abort();
    const { signal } = (current.current = new AbortController());
    const report = (next: Reading) => signal.aborted || setReading(next);
    const pause = createPause(signal);
    const onPage = (pagesRead: number, pageCount: number) => {
      report({ step: 'reading', name, pagesRead, pageCount });
      return pause();
    };

    report({ step: 'reading', name, pagesRead: 0 });
    let bytes: Uint8Array = new Uint8Array();
    try {
      bytes = await load();
      report({ step: 'read', name, pages: await extractPages(bytes, { limits, password, onPage }) });
    } catch (error) {
      if (error instanceof PdfRefusal) {
        const fault = error.reason;
        report(
          fault === 'password'
            ? { step: 'locked', name, bytes, wrongPassword: password !== undefined }
            : { step: 'refused', name, fault },
        );
      } else if (!signal.aborted) {
        report({ step: 'choosing' });
        throw error;
      }
    }
  }

  async function loadOnce(file: IncomingFile) {
    try {
      refuseOversize(file.size, limits);
      return await file.read();
    } finally {
      file.discard();
    }
  }

  return {
    reading,
    start: (file: IncomingFile) => read(file.name, () => loadOnce(file)),
    unlock: async (password: string) =>
      reading.step === 'locked' && read(reading.name, async () => reading.bytes, password),
    cancel() {
      current.current?.abort();
      setReading({ step: 'choosing' });
    },
  };
}
