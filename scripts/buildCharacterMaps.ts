// Writes assets/character-maps.json from pdfjs-dist. Without these, a font with a predefined CJK encoding gives no text.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

const FOLDER = join(dirname(require.resolve('pdfjs-dist/package.json')), 'cmaps');
/** The PDF standard does not predefine these, so a file that uses one must embed it. They are half of the whole set. */
const NEVER_PREDEFINED = /UTF8|UTF32|UniJIS(?:2004|Pro|X)|Johab/;

const maps = readdirSync(FOLDER)
  .filter((file) => file.endsWith('.bcmap') && !NEVER_PREDEFINED.test(file))
  .map((file) => [basename(file, '.bcmap'), readFileSync(join(FOLDER, file), 'base64')]);
const licence = readFileSync(join(FOLDER, 'LICENSE'), 'utf8');
writeFileSync(
  'assets/character-maps.json',
  `${JSON.stringify({ licence, maps: Object.fromEntries(maps) }, null, 2)}\n`,
);
