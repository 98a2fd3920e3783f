import { PDFDocument, StandardFonts } from 'pdf-lib';
import { readManual } from '@/features/manuals/importing/readManual';
import { importManuals } from '@/features/manuals/store';
import { readLibrary } from '@/scripts/readLibrary';

/** Serves as a picked file in a browser test, and as an incoming one in a unit test. */
export function manualFile(name, content) {
  const buffer = Buffer.from(content);
  return {
    name,
    buffer,
    mimeType: 'application/octet-stream',
    size: buffer.length,
    read: async () => new Uint8Array(buffer),
  };
}

/** Imports `{ fileName: content }` under the suggested titles. */
export async function storeManuals(database, files, label = {}) {
  const incoming = [];
  for (const [name, text] of Object.entries(files)) {
    const { content, suggested } = await readManual(manualFile(name, text));
    incoming.push({ content, title: suggested.title, category: 'My airline', version: '', ...label });
  }
  await importManuals(database, incoming, 0);
}

/** A PDF of pages of lines. A line is a string, with tabs between cells, or `[string, fontSize]`. */
export async function manualPdf(pages) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const lines of pages) {
    const page = pdf.addPage();
    let y = 800;
    for (const line of lines) {
      const [text, size = 10] = [line].flat();
      y -= size * 1.4;
      text.split('\t').forEach((cell, column) => page.drawText(cell, { x: 50 + column * 150, y, size, font }));
    }
  }
  return pdf.save();
}

/** Markdown of about this size: the library's sections in a seeded order, each under a numbered heading. */
export function longManual(bytes, seed = 1) {
  const sections = readLibrary().flatMap(({ body }) => body.split(/^## /m).filter(Boolean));
  let text = 'Read this manual before your first flight.\n\n';
  for (let number = 1, state = seed; text.length < bytes; number++) {
    state = (state * 48271) % 2147483647;
    text += `## ${seed}.${number} ${sections[state % sections.length]}\nReference ZQ${state.toString(36)}.\n\n`;
  }
  return text;
}

export const DOOR_MANUAL = `# Door procedures

Use the *opposite* door’s indicator for the **cross-check**, and log it as \`DOOR-OK\`.

## Arming

1. Check that the sill is clear.
2. Move the lever to **armed**.
   - Listen for the click.
   - Stow the pin.

> Never arm a door while steps are attached.

| Door | Slide |
| --- | --- |
| L1 | Slide-raft |
| L2 | Single lane |

### Responsibilities by position

| Position | Primary responsibility | Secondary responsibility | Equipment |
| --- | --- | --- | --- |
| Purser | Announcements | Documentation | Megaphone |
| Galley | Catering | Disarming | Extinguisher |

<script>document.title = 'ran'</script>

![Lever diagram](/lever.png)
`;

/** Runs in the page. Once a file is opened, each of its pages seems slow, so the reader pauses after every one. */
export function makePagesSlow() {
  File.prototype.arrayBuffer = function () {
    let now = performance.now();
    performance.now = () => (now += 50);
    return Blob.prototype.arrayBuffer.call(this);
  };
}
