import { zoneOf, type TaughtZones } from '../airports';
import type { DutyType } from '../duty';
import { addDays, clockText, HOUR, MINUTE, placeTime, rollForward, type DateKey, type Instant } from '../time';
import type { Clock, Entry, FlaggedRow, ReadDuty, TimeBasis } from './entry';

export interface TimeSettings {
  baseIata: string;
  reportOffsetMin: number;
  airportZones: TaughtZones;
}

/** An instant, and the roster date that its time was printed under. */
interface Moment {
  at: Instant;
  date: DateKey;
}

/** The duty period that later sectors may still join. */
interface OpenPeriod {
  sectors: [ReadDuty, ...ReadDuty[]];
  latest: Moment;
  report?: Clock;
  release?: Clock;
}

/** This long on the ground starts a new duty period, where no report time says so. */
export const REST_GAP = 8 * HOUR;
const LONGEST_SPLIT_DUTY_BREAK = 12 * HOUR;

/** The one resolver from wall times to instants. Entries are added in the roster's order. */
class Timeline {
  readonly duties: ReadDuty[] = [];
  readonly flagged: FlaggedRow[] = [];
  private period?: OpenPeriod;
  /** A report on a row of its own, waiting for its first sector. */
  private waiting?: { entry: Entry; entryIndex: number };
  private lastAirport?: string;

  constructor(
    private readonly basis: TimeBasis,
    private readonly settings: TimeSettings,
    private readonly printsReports: boolean,
  ) {}

  add(entry: Entry, entryIndex: number): void {
    const { type, date } = entry;
    const unknownAirport =
      entry.to && [entry.from, entry.to].find((iata) => iata && !zoneOf(iata, this.settings.airportZones));
    if (entry.error || !date || unknownAirport) {
      const error = entry.error ?? `${unknownAirport} is not a known airport, so its time zone is unknown.`;
      this.flagged.push({ entry, entryIndex, error, unknownAirport: entry.error ? undefined : unknownAirport });
      this.lastAirport = undefined;
      // The sectors after a flagged one still report when it does.
      if (date && entry.report && entry.dep && !this.repeatsReport(entry.report)) this.awaitSector(entry, entryIndex);
    } else if (type === 'marker') {
      if (entry.report) this.awaitSector(entry, entryIndex);
      else if (this.period) this.period.release = entry.release;
    } else {
      const duty = blankDuty(entry, entryIndex, type, date);
      if (entry.dep) this.addSector(duty, entry, entry.dep);
      else this.addGround(duty, entry);
      this.duties.push(duty);
    }
  }

  finish(): void {
    this.closePeriod();
    this.dropWaitingReport();
  }

  /** A printed date or day mark wins. Otherwise the time is the first one at or after the event before it. */
  private place(clock: Clock, iata: string | null | undefined, after?: Moment, warnings?: string[]): Moment {
    const basis = clock.basis === 'utc' || this.basis === 'utc' ? (clock.basis ?? 'utc') : this.basis;
    const airport = (basis === 'station' && iata) || this.settings.baseIata;
    const zone = basis === 'utc' ? 'UTC' : zoneOf(airport, this.settings.airportZones);
    if (!zone) throw new Error(`The time zone of ${airport} is unknown.`);
    const asPrinted = placeTime(addDays(clock.date, clock.dayMark ?? 0), clock.minutes, zone);
    const rolled = after && rollForward(after.at, clock.minutes, zone);
    const marked = clock.dayMark !== undefined && !clock.signLost && !asPrinted.clockChange;
    const datedLater = after && rolled && clock.date > after.date && asPrinted.at > rolled.at;
    const { at, clockChange } = !rolled || marked || datedLater ? asPrinted : rolled;
    if (clockChange)
      warnings?.push(
        `The clocks change at ${airport}, so ${clockText(clock.minutes)} ${clockChange === 'skipped' ? 'does not exist' : 'happens twice'} that night.`,
      );
    return { at, date: clock.date };
  }

  private repeatsReport(report: Clock): boolean {
    const open = this.period?.report;
    return open?.minutes === report.minutes && open.date === report.date && open.dayMark === report.dayMark;
  }

  private awaitSector(entry: Entry, entryIndex: number): void {
    this.finish();
    this.waiting = { entry, entryIndex };
  }

  private dropWaitingReport(): void {
    const { waiting } = this;
    this.waiting = undefined;
    const claimed =
      waiting && (waiting.entry.type !== 'marker' || this.duties.at(-1)?.entryIndex === waiting.entryIndex + 1);
    if (waiting && !claimed) this.flagged.push({ ...waiting, error: 'A report time with no duty after it.' });
  }

  private joinsPeriod(period: OpenPeriod, entry: Entry, dep: Clock): boolean {
    const onGround = this.place(dep, entry.from, period.latest).at - period.latest.at;
    if (entry.report)
      return (
        this.repeatsReport(entry.report) || (entry.report.minutes === period.report?.minutes && onGround < REST_GAP)
      );
    if (period.release && period.release.minutes !== entry.release?.minutes) return false;
    return onGround < (period.report ? LONGEST_SPLIT_DUTY_BREAK : REST_GAP);
  }

  private openPeriod(duty: ReadDuty, entry: Entry, dep: Clock): OpenPeriod {
    const waiting = this.waiting?.entry;
    const isOurs = waiting?.report && (waiting.type === 'marker' || waiting.report.date === dep.date);
    const report = entry.report ?? (isOurs ? waiting.report : undefined);
    if (isOurs) this.waiting = undefined;
    this.finish();
    const latest = report ? this.place(report, entry.from, undefined, duty.warnings) : this.place(dep, entry.from);
    duty.date = addDays(latest.date, (report ?? dep).dayMark ?? 0);
    duty.reportAt = latest.at - (report ? 0 : this.settings.reportOffsetMin * MINUTE);
    duty.reportEstimated = !report;
    if (!report && this.printsReports) duty.warnings.push('No report time is given for this duty, so it is estimated.');
    return { sectors: [duty], latest, report };
  }

  private addSector(duty: ReadDuty, entry: Entry, dep: Clock): void {
    if (this.period && this.joinsPeriod(this.period, entry, dep)) {
      const [{ date, reportAt, reportEstimated }] = this.period.sectors;
      this.period.sectors.push(Object.assign(duty, { date, reportAt, reportEstimated }));
    } else {
      this.period = this.openPeriod(duty, entry, dep);
    }
    const departure = this.place(dep, entry.from, this.period.latest, duty.warnings);
    const arrival = entry.arr && this.place(entry.arr, entry.to, departure, duty.warnings);
    Object.assign(duty, { depIata: entry.from, arrIata: entry.to, depAt: departure.at, arrAt: arrival?.at ?? null });
    Object.assign(this.period, { latest: arrival ?? departure, release: entry.release });
    this.lastAirport = entry.to;
  }

  private closePeriod(): void {
    const { period } = this;
    this.period = undefined;
    const last = period?.sectors.at(-1);
    if (!period?.release || !last) return;
    const { at } = this.place(period.release, last.arrIata, period.latest, last.warnings);
    for (const sector of period.sectors) sector.releaseAt = at;
  }

  private addGround(duty: ReadDuty, entry: Entry): void {
    this.closePeriod();
    if (entry.unknownCode) duty.warnings.push(`The roster does not say what ${entry.code} means.`);
    const waiting = this.waiting?.entry;
    const report =
      (entry.report && waiting?.type === 'marker' && waiting.date === entry.date && waiting.report) || entry.report;
    if (!report) return;
    duty.depIata = entry.from ?? this.lastAirport ?? this.settings.baseIata;
    const start = this.place(report, duty.depIata, undefined, duty.warnings);
    if (!entry.from && start.at !== this.place(report, null).at)
      duty.warnings.push(
        `No place is given, so its times were read as ${duty.depIata} time, where the last flight ended.`,
      );
    duty.reportAt = start.at;
    // Equal start and end times mean 24 hours.
    if (entry.release)
      duty.releaseAt = this.place(entry.release, duty.depIata, { ...start, at: start.at + MINUTE }, duty.warnings).at;
  }
}

function blankDuty(entry: Entry, entryIndex: number, type: DutyType, date: DateKey): ReadDuty {
  return {
    date,
    type,
    code: entry.code ?? null,
    label: entry.label ?? (entry.unknownCode ? entry.code : null) ?? null,
    flightNo: entry.flightNo ?? null,
    depIata: null,
    arrIata: null,
    reportAt: null,
    depAt: null,
    arrAt: null,
    releaseAt: null,
    reportEstimated: false,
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
  const timeline = new Timeline(basis, settings, printsReports);
  entries.forEach((entry, index) => timeline.add(entry, index));
  timeline.finish();
  return { duties: timeline.duties, flagged: timeline.flagged };
}
