import { bareDuty, isSector, type DutyType } from '../duty';
import { distinct } from '../lists';
import { addDays, DAY, HOUR, MINUTE, type DateKey } from '../time';
import { Clocks, type Moment, type TimeSettings } from './clocks';
import { LONGEST_BRIEFING } from './duties/rowTimes';
import { UNPRINTED_DAY, type Clock, type Entry, type FlaggedRow, type ReadDuty, type TimeBasis } from './entry';

/** The duty period that later sectors may still join. */
interface OpenPeriod {
  sectors: [ReadDuty, ...ReadDuty[]];
  latest: Moment;
  /** The date printed for its first time. */
  printedDate: DateKey;
  report?: Clock;
  release?: Clock;
  /** Doubts about when it starts, which all of its sectors share. */
  warnings: string[];
}

/** This long on the ground starts a new duty period, where no report time says so. */
export const REST_GAP = 8 * HOUR;
const LONGEST_SPLIT_DUTY_BREAK = 12 * HOUR;
const PARTLY_READ = 'A row that may belong to this duty could not be read.';

/** The one resolver from wall times to instants. Entries are added in the roster's order. */
class Timeline {
  readonly duties: ReadDuty[] = [];
  readonly flagged: FlaggedRow[] = [];
  private period?: OpenPeriod;
  private lastPeriod?: OpenPeriod;
  /** A report on a row of its own, waiting for its first sector. */
  private waiting?: { entry: Entry; entryIndex: number; claimed: boolean };
  /** The timed ground duty that a release on a row of its own would end. */
  private ground?: { duty: ReadDuty; start: Moment };
  private lastAirport?: string;

  constructor(
    private readonly clocks: Clocks,
    private readonly settings: TimeSettings,
    private readonly printsReports: boolean,
  ) {}

  add(entry: Entry, entryIndex: number): void {
    const { type, date } = entry;
    const flies = type !== 'marker' && isSector({ type });
    const unknownAirport = entry.to && [entry.from, entry.to].find((iata) => iata && !this.clocks.zoneAt(iata));
    if (entry.error || !date || unknownAirport) {
      const error = entry.error ?? `${unknownAirport} is not a known airport, so its time zone is unknown.`;
      // A report on a row of its own goes with the flagged sector, so that the user need not type it again.
      const opening = flies && !this.waiting?.claimed ? this.waiting : undefined;
      if (opening) opening.claimed = true;
      this.flagged.push({
        entry: { ...entry, report: entry.report ?? opening?.entry.report },
        entryIndex,
        error,
        unknownAirport: entry.error ? undefined : unknownAirport,
      });
      this.lastAirport = undefined;
      // The sectors after a flagged one still report when it does.
      if (date && entry.report && flies && !this.repeatsReport(entry.report)) this.awaitSector(entry, entryIndex);
      else if (
        this.period &&
        (!this.period.release || (flies && date === this.period.printedDate)) &&
        !entry.code &&
        !entry.label
      )
        this.period.warnings.push(PARTLY_READ);
    } else if (type === 'marker') {
      if (entry.report) this.awaitSector(entry, entryIndex);
      else if (entry.release) this.addRelease(entry.release);
    } else {
      const duty = blankDuty(entry, entryIndex, type, date);
      if (entry.dep) this.addSector(duty, entry, entry.dep);
      else this.addGround(duty, entry);
      this.duties.push(duty);
    }
  }

  finish(): void {
    const { period, waiting } = this;
    this.period = this.waiting = this.ground = undefined;
    if (waiting && !waiting.claimed)
      this.flagged.push({
        entry: waiting.entry,
        entryIndex: waiting.entryIndex,
        error: 'A report time with no duty after it.',
      });
    if (!period) return;
    const { release, sectors, latest, warnings } = period;
    const releaseAt = release ? this.clocks.place(release, sectors.at(-1)?.arrIata, latest, warnings).at : null;
    const shared = distinct(warnings);
    for (const sector of sectors) {
      sector.releaseAt = releaseAt;
      if (warnings.length > 0) sector.warnings = distinct([...sector.warnings, ...shared]);
    }
  }

  private repeatsReport(report: Clock): boolean {
    const open = this.period?.report;
    return open?.minutes === report.minutes && open.date === report.date && open.dayMark === report.dayMark;
  }

  private awaitSector(entry: Entry, entryIndex: number): void {
    this.finish();
    this.waiting = { entry, entryIndex, claimed: entry.type !== 'marker' };
  }

  private addRelease(release: Clock): void {
    const { ground, period } = this;
    if (ground) ground.duty.releaseAt ??= this.clocks.place(release, ground.duty.depIata, ground.start).at;
    else if (period) period.release = release;
  }

  private joinsPeriod(period: OpenPeriod, entry: Entry, dep: Clock): boolean {
    if (entry.report && entry.report.minutes !== period.report?.minutes) return false;
    const departure = this.clocks.place(dep, entry.from, period.latest);
    const onGround = departure.at - period.latest.at;
    if (departure.date < period.printedDate && departure.rolled) return false;
    if (entry.report) return onGround < REST_GAP || (this.repeatsReport(entry.report) && !entry.undated);
    if (period.release && this.clocks.place(period.release, entry.from, period.latest).at <= departure.at) return false;
    return onGround < (period.report ? LONGEST_SPLIT_DUTY_BREAK : REST_GAP);
  }

  /** Places a period's first time. Where its row has no date, the rows around it decide the day. */
  private placeStart(source: Entry, printed: Clock, entry: Entry, dep: Clock, warnings: string[]): Moment {
    let clock = this.clocks.leading(printed);
    const { at } = this.clocks.place(clock, entry.from);
    const rested = this.lastPeriod?.latest;
    if (source.undated && clock.dayMark === undefined) {
      // A report may be printed with the duty before it.
      const early =
        source === entry || dep.date === clock.date
          ? 0
          : Math.floor((this.clocks.place(dep, entry.from).at - at) / DAY);
      const late = !early && rested?.date === clock.date ? rested.at - at : -Infinity;
      if (late > -REST_GAP / 2) warnings.push(UNPRINTED_DAY);
      const days = early || (late > 0 ? Math.ceil((late + REST_GAP) / DAY) : 0);
      if (days > 0) clock = { ...clock, date: addDays(clock.date, days) };
    }
    const start = this.clocks.place(clock, entry.from, undefined, warnings);
    let { dayMark = 0 } = clock;
    // A row is dated before its departure because the duty starts on that date.
    if (printed === dep && dayMark > 0 && !source.undated) {
      if (dayMark > 1 || clock.minutes >= this.settings.reportOffsetMin)
        warnings.push('Its estimated report time is not on the date printed for it.');
      if (dayMark === 1 && clock.minutes < Math.max(LONGEST_BRIEFING, this.settings.reportOffsetMin)) dayMark = 0;
    }
    return { at: start.at, date: dayMark ? addDays(clock.date, dayMark) : clock.date };
  }

  /** A report that a standby or a flagged sector has used still serves the flights that follow on from it. */
  private takeWaitingReport({ report: own }: Entry, dep: Clock): Entry | undefined {
    const { entry, claimed } = this.waiting ?? {};
    if (!entry?.report || (own && own.minutes !== entry.report.minutes)) return undefined;
    const calledOut = this.ground && this.ground.duty.type !== 'training' && dep.date === addDays(entry.report.date, 1);
    if (claimed && entry.report.date !== dep.date && !calledOut) return undefined;
    this.waiting = undefined;
    return entry;
  }

  private openPeriod(duty: ReadDuty, entry: Entry, dep: Clock): OpenPeriod {
    const opening = this.takeWaitingReport(entry, dep);
    const source = entry.report ? entry : (opening ?? entry);
    const { report } = source;
    const warnings = source === entry ? [] : [...source.warnings];
    if (this.waiting?.claimed === false && this.waiting.entry.date === entry.date)
      warnings.push('Two different report times are printed for it.');
    const start = this.placeStart(source, report ?? dep, entry, dep, warnings);
    if (!report && this.period?.report && !this.period.release)
      this.period.warnings.push('It is unclear where this duty ends.');
    this.finish();
    duty.date = start.date;
    duty.reportAt = start.at - (report ? 0 : this.settings.reportOffsetMin * MINUTE);
    duty.reportEstimated = !report;
    if (!report && this.printsReports) warnings.push('No report time is given for this duty, so it is estimated.');
    else if (
      report?.minutes === this.flagged.at(-1)?.entry.report?.minutes &&
      this.flagged.at(-1)?.entryIndex === duty.entryIndex - 1
    )
      warnings.push(PARTLY_READ);
    const printedDate = (report ?? dep).date;
    const release = opening?.type === 'marker' ? opening.release : undefined;
    return { sectors: [duty], latest: { at: start.at, date: printedDate }, printedDate, report, release, warnings };
  }

  private addSector(duty: ReadDuty, entry: Entry, dep: Clock): void {
    let { period } = this;
    if (period && this.joinsPeriod(period, entry, dep)) {
      const [first] = period.sectors;
      duty.date = first.date;
      duty.reportAt = first.reportAt;
      duty.reportEstimated = first.reportEstimated;
      period.sectors.push(duty);
    } else {
      period = this.period = this.lastPeriod = this.openPeriod(duty, entry, dep);
    }
    const departure = this.clocks.place(dep, entry.from, period.latest, duty.warnings);
    if (departure.rolled && dep.date !== period.printedDate && dep.date !== duty.date)
      duty.warnings.push('It does not leave on the date printed for it.');
    const arrival = entry.arr && this.clocks.place(entry.arr, entry.to, departure, duty.warnings);
    duty.depIata = entry.from ?? null;
    duty.arrIata = entry.to ?? null;
    duty.depAt = departure.at;
    duty.arrAt = arrival?.at ?? (entry.block ? departure.at + entry.block * MINUTE : null);
    period.latest = arrival ?? { at: duty.arrAt ?? departure.at, date: departure.date };
    period.release = entry.release ?? period.release;
    this.lastAirport = entry.to;
    this.ground = undefined;
  }

  private addGround(duty: ReadDuty, entry: Entry): void {
    if (entry.unknownCode) duty.warnings.push(`The roster does not say what ${entry.code} means.`);
    if (duty.type === 'off') return;
    const { waiting } = this;
    const opening =
      waiting?.entry.type === 'marker' && !waiting.claimed && waiting.entry.date === entry.date ? waiting : undefined;
    const report = opening?.entry.report ?? entry.report;
    if (!report) return;
    if (opening) opening.claimed = true;
    duty.depIata = entry.from ?? this.lastAirport ?? this.settings.baseIata;
    const start = this.clocks.place(report, duty.depIata, undefined, duty.warnings);
    if (!entry.from && duty.depIata !== this.settings.baseIata && start.at !== this.clocks.place(report, null).at)
      duty.warnings.push(
        `No place is given, so its times were read as ${duty.depIata} time, where the last flight ended.`,
      );
    const { dayMark } = this.clocks.leading(report);
    if (dayMark) duty.date = addDays(report.date, dayMark);
    duty.reportAt = start.at;
    const release = entry.release ?? opening?.entry.release;
    // Equal start and end times mean 24 hours.
    if (release)
      duty.releaseAt = this.clocks.place(release, duty.depIata, { ...start, at: start.at + MINUTE }, duty.warnings).at;
    this.ground = { duty, start };
  }
}

function blankDuty(entry: Entry, entryIndex: number, type: DutyType, date: DateKey): ReadDuty {
  return {
    ...bareDuty(date, type),
    code: entry.code ?? null,
    label: entry.label ?? (entry.unknownCode ? entry.code : null) ?? null,
    flightNo: entry.flightNo ?? null,
    warnings: [...entry.warnings],
    entryIndex,
  };
}

export function resolveEntries(
  entries: Entry[],
  basis: TimeBasis,
  settings: TimeSettings,
): { duties: ReadDuty[]; flagged: FlaggedRow[] } {
  const printsReports = entries.some(({ type, report, dep }) => report && (dep || type === 'marker'));
  const timeline = new Timeline(new Clocks(basis, settings), settings, printsReports);
  entries.forEach((entry, index) => timeline.add(entry, index));
  timeline.finish();
  return { duties: timeline.duties, flagged: timeline.flagged };
}
