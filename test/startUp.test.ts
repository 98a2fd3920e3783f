import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';

/** Every file and package that these files evaluate as they load. `require()` and `import()` in functions do not count. */
function evaluatedBy(files) {
  const reached = new Set(files);
  for (const file of reached) {
    if (!/\.tsx?$/.test(file)) continue;
    const eager = /^(?:(?:import|export) (?!type )[^;'=]*|(?:export )?const [^=(]+= require\()'([^']+)'/gm;
    for (const [, name] of readFileSync(file, 'utf8').matchAll(eager)) {
      const path = name.startsWith('.') ? join(dirname(file), name) : name.replace(/^@\//, '');
      reached.add(['.ts', '.tsx', '/index.ts'].map((ending) => path + ending).find(existsSync) ?? path);
    }
  }
  return [...reached];
}

test('loading the app and every route evaluates no large content or library', () => {
  const routes = readdirSync('app', { recursive: true }).map((file) => `app/${file}`);
  const evaluated = evaluatedBy(['index.ts', ...routes]);
  expect(evaluated).toEqual(expect.arrayContaining(['features/home/CountdownCard.tsx', 'moment-timezone']));
  const large = /^pdfjs-dist|^assets\/(phrases\/|guides|library|manuals|airports|character-maps)|^(csv-|ical-)/;
  expect(evaluated.filter((name) => large.test(name))).toEqual([]);
});
