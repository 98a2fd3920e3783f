import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { findAirport } from '@/lib/airports';
import { extractPages, PdfRefusal, refuseOversize, type Page, type PdfLimits } from '@/lib/pdf';
import { utcDate, utcMidnight, type DateKey } from '@/lib/time';

type Read = (pages: Page[], context: { baseIata: string; today: DateKey }) => object;

async function readFile(limits: PdfLimits, read: Read): Promise<object> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      base: { type: 'string' },
      today: { type: 'string', default: utcDate(Date.now()) },
      password: { type: 'string' },
    },
  });
  const [file] = positionals;
  const base = findAirport(values.base?.toUpperCase());
  if (!file || !base || Number.isNaN(utcMidnight(values.today))) {
    throw new Error('Arguments: FILE --base IATA [--today YYYY-MM-DD] [--password TEXT]');
  }
  try {
    refuseOversize(statSync(file).size, limits);
    const pages = await extractPages(readFileSync(file), { limits, password: values.password });
    return read(pages, { baseIata: base.iata, today: values.today });
  } catch (error) {
    if (error instanceof PdfRefusal) return { error: error.reason };
    throw error;
  }
}

/** Runs one of the app's PDF readers on the file named on the command line, and prints one JSON object. */
export function runReaderCommand(limits: PdfLimits, read: Read): void {
  // pdf.js logs a notice as it loads, and standard output must hold only the result.
  console.log = console.error;
  readFile(limits, read).then(
    (result) => process.stdout.write(`${JSON.stringify(result)}\n`),
    (error: Error) => {
      console.error(error.message);
      process.exitCode = 2;
    },
  );
}
