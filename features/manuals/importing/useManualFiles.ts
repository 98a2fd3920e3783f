import { useEffect, useRef, useState } from 'react';
import { createPause } from '@/features/pdfImport';
import type { IncomingFile } from '@/services/files';
import { needsPassword, readManual, refusalText, type ReadManual } from './readManual';

export interface Progress {
  name: string;
  share: number;
  label: string;
}

export interface UnreadFile {
  file: IncomingFile;
  reason: string;
  locked: boolean;
}

/** Reads chosen files one after another, with progress and cancelling. One that fails does not stop the rest. */
export function useManualFiles(onRead: (fileName: string, manual: ReadManual) => void) {
  const [progress, setProgress] = useState<Progress>();
  const [unread, setUnread] = useState<UnreadFile[]>([]);
  const [awaitingPassword] = useState(() => new Set<IncomingFile>());
  const current = useRef<AbortController>(undefined);
  useEffect(
    () => () => {
      current.current?.abort();
      awaitingPassword.forEach((file) => file.discard());
    },
    [awaitingPassword],
  );

  async function readOne(file: IncomingFile, signal: AbortSignal, password?: string) {
    const pause = createPause(signal);
    async function onProgress(share: number, label: string) {
      if (!signal.aborted) setProgress({ name: file.name, share, label });
      await pause();
    }
    try {
      await onProgress(0, 'Opening the file');
      const manual = await readManual(file, { password, onProgress });
      if (!signal.aborted) onRead(file.name, manual);
    } catch (error) {
      const locked = needsPassword(error);
      const reason = locked && password ? 'That password didn’t open it. Try again.' : refusalText(error as Error);
      if (!signal.aborted) setUnread((others) => [...others, { file, reason, locked }]);
      if (!signal.aborted && locked) return void awaitingPassword.add(file);
    }
    file.discard();
  }

  async function read(files: IncomingFile[], password?: string) {
    const { signal } = (current.current = new AbortController());
    setUnread((all) => all.filter(({ file }) => files.every(({ name }) => name !== file.name)));
    for (const file of files) await readOne(file, signal, password);
    if (!signal.aborted) setProgress(undefined);
  }

  function cancel() {
    current.current?.abort();
    setProgress(undefined);
  }

  return { progress, unread, read, cancel };
}
