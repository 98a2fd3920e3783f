export interface IncomingFile {
  name: string;
  /** In bytes, known before anything is read. */
  size: number;
  read(): Promise<Uint8Array>;
  /** Deletes the app's temporary copy, never the original. Call it whether or not the file was read. */
  discard(): void;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Files {
  /** Resolves to no files when the user cancels. */
  pick(mimeTypes: string[], options?: { multiple: boolean }): Promise<IncomingFile[]>;
  /** A file that another app handed over. */
  open(uri: string): Promise<IncomingFile>;
  /** Writes the file, checks that it reads back, and offers it. Resolving does not mean that it was saved. */
  share(file: OutgoingFile): Promise<void>;
  /** Deletes every copy that picking, opening or sharing a file has left inside the app. */
  deleteCopies(): void;
}
