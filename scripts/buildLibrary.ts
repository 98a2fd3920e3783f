// Writes assets/library.json from assets/manuals, because Metro cannot import Markdown.
import { writeFileSync } from 'node:fs';
import { readLibrary } from './readLibrary';

writeFileSync('assets/library.json', `${JSON.stringify(readLibrary(), null, 2)}\n`);
