import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { LIBRARY_CATEGORIES, type LibraryText } from '../features/manuals/manual';

/** The safety library's Markdown files. A version is its text's hash, so that an edit reaches installed apps. */
export function readLibrary(): LibraryText[] {
  return LIBRARY_CATEGORIES.flatMap(({ name: category }) => {
    const folder = `assets/manuals/${category.toLowerCase().replaceAll(' ', '-')}`;
    const files = readdirSync(folder).filter((file) => file.endsWith('.md'));
    return files.sort().map((file) => {
      const text = readFileSync(`${folder}/${file}`, 'utf8').replaceAll('\r\n', '\n');
      const [, title, body] = /^# (.+)\n+([^]+)$/.exec(text) ?? [];
      if (!title || !body) throw new Error(`${folder}/${file} must start with its title.`);
      const version = createHash('sha256').update(category).update(text).digest('hex').slice(0, 12);
      return { id: basename(file, '.md'), title, category, version, body };
    });
  });
}
