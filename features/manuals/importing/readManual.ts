import { extractPages, PdfRefusal, type Page, type PdfFault } from '@/lib/pdf';
import { counted } from '@/lib/text';
import type { IncomingFile } from '@/services/files';
import { MANUAL_LIMITS, MEGABYTE, type ManualFormat, type ManualLabel, type Passage } from '../manual';
import { markdownPassages, textPassages } from '../passages';
import { packPassage, type ManualContent, type PackedPassage } from '../store';
import { pdfPassages } from './pdfPassages';
import { splitFrontMatter, suggestLabel } from './suggestLabel';

const PASSAGES_PER_PAUSE = 300;

const ARABIC_OR_HEBREW = /[\u0590-\u06ff\ufb1d-\ufdff\ufe70-\ufefc]/;

const PDF_FAULTS: Record<PdfFault, string> = {
  no_text: 'No readable text found. This PDF is a scan or is damaged; ask for a copy whose text can be selected.',
  password: 'This PDF has a password.',
  too_large: `This PDF has more than ${MANUAL_LIMITS.pages} pages. Import it in parts.`,
};

export interface ReadManual {
  content: ManualContent;
  suggested: Partial<ManualLabel> & Pick<ManualLabel, 'title'>;
  /** What was left out. */
  caveat?: string;
}

interface ReadOptions {
  password?: string;
  /** Awaited now and then. Throwing from it stops the reading. */
  onProgress?(share: number, label: string): Promise<void>;
}

export const needsPassword = (error: unknown): boolean => error instanceof PdfRefusal && error.reason === 'password';

export const refusalText = (error: Error): string =>
  error instanceof PdfRefusal ? PDF_FAULTS[error.reason] : error.message;

function formatOf(name: string): ManualFormat {
  const extension = /\.([a-z]+)$/i.exec(name)?.[1]?.toLowerCase() ?? 'txt';
  if (extension === 'pdf') return 'pdf';
  if (['md', 'markdown', 'mdown', 'mkd'].includes(extension) || /\.md\.txt$/i.test(name)) return 'markdown';
  if (['txt', 'text'].includes(extension)) return 'text';
  throw new Error(`A .${extension} file can’t be read. Save it as PDF, plain text or Markdown, and choose that.`);
}

function asUtf8(bytes: Uint8Array): string | undefined {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return undefined;
  }
}

function decode(bytes: Uint8Array): string {
  const text = asUtf8(bytes);
  if (text === undefined || text.includes('\0'))
    throw new Error('This file isn’t UTF-8 text. In your editor, choose Save As with the encoding UTF-8.');
  if (text.startsWith('{\\rtf')) throw new Error('This file is rich text (RTF). Save it as plain text or PDF.');
  return text.replace(/\r\n?/g, '\n');
}

async function pack(source: Iterable<Passage>, onPause?: (characters: number) => unknown): Promise<PackedPassage[]> {
  const passages: PackedPassage[] = [];
  let characters = 0;
  for (const passage of source) {
    characters += passage.heading.length + passage.body.length;
    if (passages.push(packPassage(passage)) % PASSAGES_PER_PAUSE === 0) await onPause?.(characters);
    if (passages.length > MANUAL_LIMITS.passages)
      throw new Error(`This file has more than ${MANUAL_LIMITS.passages} sections. Import it in parts.`);
  }
  if (passages.length === 0) throw new Error('This file has no text in it.');
  return passages;
}

function caveatOf(pages: Page[]): string {
  const blank = pages.filter(({ words }) => words.length === 0).length;
  const hasRightToLeft = pages.some(({ words }) => words.some(({ text }) => ARABIC_OR_HEBREW.test(text)));
  return [
    'Only the text is kept. Pictures are left out, and tables and columns lose their layout.',
    blank > 0 && `No text was found on ${counted(blank, 'page')} of ${pages.length}.`,
    hasRightToLeft && 'Arabic and Hebrew can come out of a PDF in the wrong order; a text file keeps them right.',
  ]
    .filter(Boolean)
    .join(' ');
}

async function readPdf(name: string, bytes: Uint8Array, { password, onProgress }: ReadOptions): Promise<ReadManual> {
  const pages = await extractPages(bytes, {
    limits: { megabytes: MANUAL_LIMITS.fileMegabytes, pages: MANUAL_LIMITS.pages },
    password,
    onPage: (read, count) => onProgress?.(read / count, `Page ${read} of ${count}`),
  });
  return {
    content: { format: 'pdf', passages: await pack(pdfPassages(pages), () => onProgress?.(1, 'Finding the headings')) },
    suggested: suggestLabel(name),
    caveat: caveatOf(pages),
  };
}

/** Reads a file into passages. Rejects with the reason when it cannot; nothing is stored. */
export async function readManual(file: Omit<IncomingFile, 'discard'>, options: ReadOptions = {}): Promise<ReadManual> {
  const format = formatOf(file.name);
  const megabytes = Math.ceil(file.size / MEGABYTE);
  if (megabytes > MANUAL_LIMITS.fileMegabytes)
    throw new Error(
      `This file is ${megabytes} MB, and the limit is ${MANUAL_LIMITS.fileMegabytes} MB. Import it in parts.`,
    );
  if (format === 'pdf') return readPdf(file.name, await file.read(), options);

  const text = decode(await file.read());
  const { body, stated } = format === 'markdown' ? splitFrontMatter(text) : { body: text, stated: {} };
  const passages = await pack((format === 'markdown' ? markdownPassages : textPassages)(body), (characters) =>
    options.onProgress?.(characters / body.length, 'Reading the text'),
  );
  return {
    content: { format, passages },
    suggested: { ...suggestLabel(file.name, format === 'markdown' ? passages : []), ...stated },
  };
}
