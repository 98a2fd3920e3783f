import { daysAfter, type PrintedDate } from '../dates';
import type { Weekdays } from '../languages';
import { periodOn } from '../notes';
import type { Sheet, TextLine } from '../sheet';
import { countOf, isTime, looksLikeSector } from '../tokens';
import {
  APPENDIX_HEADING,
  basisNoted,
  BLOCK_TOTAL,
  EXPIRY_NOTE,
  LEGEND_HEADING,
  PAGE_FURNITURE,
  TOTALS_HEADING,
} from '../vocabulary';
import { dayMarksIn } from './dayMarks';
import { headingLines, isHeading } from './headings';
import type { ShapeContext } from './shape';

/** The lines under one heading row. */
interface Section {
  heading: TextLine[];
  lines: { sheet: Sheet; line: TextLine }[];
}

const TITLE_LINES = 14;
export const LONGEST_BREAK = 9;
const LONGEST_GROUND_ROW = 8;
/** A strip of days across the top of a page only sums up the table under it. */
const DAY_STRIP = /^(?:[A-Z]{0,3} ?\d\d? ){6}/;

export function endingOf({ text }: TextLine): 'appendix' | 'interlude' | undefined {
  if (APPENDIX_HEADING.test(text)) return 'appendix';
  return TOTALS_HEADING.test(text) || LEGEND_HEADING.test(text) ? 'interlude' : undefined;
}

function dateOn({ tokens }: TextLine, weekdays: Weekdays): PrintedDate | undefined {
  if (tokens[0]?.kind === 'date') return tokens[0].date;
  const marks = dayMarksIn(tokens, weekdays);
  return (marks.find(({ sure }) => sure) ?? marks.find(({ token }) => token === tokens[0]))?.date;
}

const hasTimes = ({ tokens }: TextLine) => tokens.some(({ time }) => time);

export const holdsFlying = ({ tokens }: TextLine) =>
  looksLikeSector(tokens) ||
  tokens.some(({ names }, index) => (names === 'release' || names === 'report') && tokens[index + 1]?.time);

/** Titles, notes and page numbers. Leave may be printed as a period too, but it has a code. */
function isFurniture(line: TextLine, { codes, weekdays }: ShapeContext): boolean {
  const { text, tokens } = line;
  if (PAGE_FURNITURE.test(text)) return !looksLikeSector(tokens) || !tokens.some(({ kind }) => kind === 'flight');
  if (tokens[0]?.names === 'block' && BLOCK_TOTAL.test(text)) return !holdsFlying(line);
  // Dates in cells of their own belong to the times under them.
  if (hasTimes(line) || tokens.every(({ kind, before }) => kind === 'date' && before === '\t')) return false;
  if (EXPIRY_NOTE.test(text)) return true;
  const isNote = tokens.length > 1 && basisNoted(text) !== undefined;
  return periodOn(line)
    ? isNote || !tokens.some((token) => codes(token.text).type)
    : isNote && !tokens.find((token) => !weekdays.has(token.text))?.date;
}

const unnumbered = ({ text }: TextLine) => text.replace(/ \d\d?(?: ?\/ ?\d\d?)?$/, '');

/** The time of printing, in any wording: at a page's edge, and repeated, beside the page number or put there by a browser. */
function isStamp(line: TextLine, sheet: Sheet, sheets: Sheet[], { codes }: ShapeContext): boolean {
  const foot = sheet[sheet.length - 1];
  if (line !== sheet[0] && line !== foot) return false;
  const { tokens, text } = line;
  const at = tokens.findIndex(({ date }, index) => date?.year && (tokens[index + 1]?.time ?? tokens[index + 2]?.time));
  if (at < 0 || countOf(tokens, isTime) > 1 || holdsFlying(line) || tokens.some((token) => codes(token.text).type))
    return false;
  return (
    (at > 1 && text.endsWith(` ${sheets.indexOf(sheet) + 1}/${sheets.length}`)) ||
    (/^\S+, \d/.test(text) && /^(?:HTTPS?|FILE):/.test(foot?.text ?? '')) ||
    sheets.some((other) => {
      const twin = other.at(line === foot ? -1 : 0);
      return other !== sheet && twin?.y === line.y && unnumbered(twin) === unnumbered(line);
    })
  );
}

/** A page's lines without what stands above its heading row, except for days and times. */
function belowTitle(sheet: Sheet): TextLine[] {
  const heading = sheet.slice(0, TITLE_LINES).findIndex(isHeading);
  const title = sheet.slice(0, Math.max(heading, 0));
  const hasStrip = title.some(({ text }) => DAY_STRIP.test(text));
  const goesOn = !hasStrip && title.some(({ tokens }) => looksLikeSector(tokens));
  const counts = (line: TextLine) =>
    endingOf(line) ?? (!hasStrip && line.tokens.some(({ date, time }) => date ?? time));
  return goesOn ? sheet : sheet.filter((line, index) => index >= heading || counts(line));
}

/** Leaves out totals, legends and appendices. The days may go on after them, as after a week's total or on a new page. */
function allSections(sheets: Sheet[], context: ShapeContext): Section[] {
  let section: Section = { heading: [], lines: [] };
  const sections = [section];
  const frontMatter = new Map<string, number>();
  let [dutiesSeen, mayResume] = [false, false];
  let lastDate: PrintedDate | undefined;
  /** While the days are interrupted: the undated lines that count if they resume. */
  let held: Section['lines'] | undefined;

  function takeLine(sheet: Sheet, line: TextLine): void {
    const { tokens, text } = line;
    const date = dateOn(line, context.weekdays);
    if (held && !date) return void (holdsFlying(line) && held.push({ sheet, line }));
    if (held && date) {
      mayResume =
        lastDate !== undefined && !date.month === !lastDate.month && daysAfter(lastDate, date) <= LONGEST_BREAK;
      if (!mayResume) return;
      for (const one of held) section.lines.push(one);
      held = undefined;
    }
    lastDate = date ?? lastDate;
    dutiesSeen ||=
      lastDate !== undefined &&
      (looksLikeSector(tokens) ||
        (tokens.length <= (date ? LONGEST_GROUND_ROW : 2) && tokens.some((token) => context.codes(token.text).type)));
    if (!dutiesSeen && sheet === sheets[0]) frontMatter.set(text, line.y);
    section.lines.push({ sheet, line });
  }

  for (const sheet of sheets) {
    const repeatsHeading = (line: TextLine) => section.heading.some(({ text }) => text === line.text);
    for (const line of held && !mayResume ? sheet : belowTitle(sheet)) {
      if (section.heading.includes(line)) continue;
      const ending = endingOf(line);
      if (ending && !(isHeading(line) && /\b(?:DATE|DAY)\b/.test(line.text))) {
        if (dutiesSeen) [held, mayResume] = [[], ending === 'interlude' && (mayResume || !held)];
      } else if (held && !mayResume) {
        mayResume = repeatsHeading(line) && lastDate?.month !== undefined;
      } else if (isHeading(line) && (!held || repeatsHeading(line))) {
        const heading = headingLines(sheet, line);
        if (heading[0] === section.lines.at(-1)?.line) section.lines.pop();
        sections.push((section = { heading, lines: [] }));
      } else if (
        frontMatter.get(line.text) !== line.y &&
        !isFurniture(line, context) &&
        !isStamp(line, sheet, sheets, context)
      )
        takeLine(sheet, line);
    }
  }
  return sections;
}

/** What stands above the first heading row is a title, unless each day or trip has its own title and headings. */
export function daySections(sheets: Sheet[], context: ShapeContext): Section[] {
  const sections = allSections(sheets, context);
  const [top, first, second] = sections;
  const titled =
    first?.lines[0]?.sheet === second?.lines[0]?.sheet && first?.heading[0]?.text === second?.heading[0]?.text;
  return titled || top?.lines.some(({ line }) => holdsFlying(line)) ? sections : sections.slice(1);
}
