// Writes components/icons/paths.json with the named Unicons (Apache 2.0) added to those already there.
import { icons } from '@iconify-json/uil';
import { writeFileSync } from 'node:fs';
import current from '../components/icons/paths.json';

const names = [...new Set([...Object.keys(current), ...process.argv.slice(2)])].sort();
const paths = names.map((name) => {
  const body = icons.icons[name]?.body;
  if (!body) throw new Error(`Unicons has no icon named ${name}.`);
  return [name, [...body.matchAll(/ d="([^"]+)"/g)].map(([, outline]) => outline)];
});
writeFileSync('components/icons/paths.json', `${JSON.stringify(Object.fromEntries(paths), null, 2)}\n`);
