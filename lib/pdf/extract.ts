import { sumOf } from '../lists';
import { withDocument } from './engine';
import type { Page } from './geometry';
import { toWords } from './words';

export interface PdfLimits {
  megabytes: number;
  pages: number;
}

export type PdfFault = 'no_text' | 'password' | 'too_large';

/** The file itself is the problem, as opposed to a fault in the app. */
export class PdfRefusal extends Error {
  constructor(readonly reason: PdfFault) {
    super(reason);
  }
}

interface ExtractOptions {
  limits: PdfLimits;
  password?: string;
  /** Awaited after each page. Throwing from it stops the reading. */
  onPage?: (pagesRead: number, pageCount: number) => void | Promise<void>;
}

const FAULTS_BY_NAME: Record<string, PdfFault> = {
  PasswordException: 'password',
  InvalidPDFException: 'no_text',
  UnknownErrorException: 'no_text',
};

export function refuseOversize(byteCount: number, limits: PdfLimits): void {
  if (byteCount > limits.megabytes * 2 ** 20) throw new PdfRefusal('too_large');
}

/** A font with no character map gives control or private-use characters in place of text. */
const UNREADABLE = /[\0-\x1f\x7f-\x9f\ue000-\uf8ff\ufffd]/;

const WORDS_TO_JUDGE_BY = 60;

function hasReadableText(pages: Page[]): boolean {
  const step = Math.ceil(sumOf(pages, ({ words }) => words.length) / WORDS_TO_JUDGE_BY);
  let lead = 0;
  for (const { words } of pages)
    for (let at = 0; at < words.length; at += step) lead += UNREADABLE.test(words[at]?.text ?? '') ? -1 : 1;
  return lead > 0;
}

/** The positioned words of every page. Rejects with a PdfRefusal when the file cannot be read. */
export async function extractPages(bytes: Uint8Array, { limits, password, onPage }: ExtractOptions): Promise<Page[]> {
  refuseOversize(bytes.length, limits);
  const pages: Page[] = [];
  try {
    await withDocument(bytes, password, async (document) => {
      if (document.numPages > limits.pages) throw new PdfRefusal('too_large');
      for (let number = 1; number <= document.numPages; number++) {
        const page = await document.getPage(number);
        // Normalising would turn the day mark "¹" into a digit.
        const { items, styles } = await page.getTextContent({ disableNormalization: true });
        pages.push({
          words: toWords(
            items.filter((item) => 'str' in item),
            styles,
          ),
        });
        page.cleanup();
        await onPage?.(number, document.numPages);
      }
    });
  } catch (error) {
    const fault = FAULTS_BY_NAME[(error as Error).name];
    throw fault ? new PdfRefusal(fault) : error;
  }
  if (!hasReadableText(pages)) throw new PdfRefusal('no_text');
  return pages;
}
