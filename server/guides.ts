import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { guidePackSchema } from '@crosscheck/shared';
import type { RequestHandler } from 'express';

/** Serves the pack that the app bundles. Compressing it lets it arrive within the app's 10 seconds on a poor signal. */
export function serveGuides(): RequestHandler {
  const source = readFileSync(join(__dirname, '../assets/guides/pack.json'), 'utf8');
  const plain = Buffer.from(JSON.stringify(guidePackSchema.parse(JSON.parse(source))));
  const compressed = gzipSync(plain);
  const ETag = `W/"${createHash('sha256').update(plain).digest('base64url')}"`;
  return (request, response) => {
    response.type('json').vary('Accept-Encoding').set({ ETag, 'Cache-Control': 'no-cache' });
    if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(compressed);
    else response.send(plain);
  };
}
