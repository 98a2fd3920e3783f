import { lowest, sumOf } from '../../lists';
import type { TimeBasis } from '../entry';
import { blockMisfit, minutesFrom } from '../flightTime';
import { countOf } from '../tokens';
import type { Role } from '../vocabulary';
import { LONGEST_BRIEFING, LONGEST_DEBRIEF, SHORTEST_BRIEFING } from './rowTimes';

/** A sector's airports, and how many minutes each is ahead of UTC. */
export interface Leg {
  from: string;
  to: string;
  fromOffset: number;
  toOffset: number;
}

export interface Naming {
  role: Role | undefined;
  basis?: TimeBasis;
}

/** What its heading or suffixes say, and its time on each leg. */
export interface TimeColumn extends Naming {
  minutes: (number | undefined)[];
}

const MOST_ROWS = 0.8;
/** In sectors. */
const LONGEST_DUTY = 7;
const WORST_FIT = 0.9;
/** In the units of a block time's misfit: what it is worth that a reading explains one more column. */
const EXPLAINED = 0.5;

const HEADED_AS: Partial<Record<Role, Role[]>> = { start: ['dep', 'report'], end: ['arr', 'release'], dep: ['arr'] };
const mayBe = ({ role }: TimeColumn, wanted: Role) => !role || role === wanted || HEADED_AS[role]?.includes(wanted);
const filled = ({ minutes }: TimeColumn) => countOf(minutes, (time) => time !== undefined);

/**
 * Whether a rule holds between two columns on most legs. A duty's report or release may be repeated on each of its
 * legs, so `skip` names the neighbour whose equal time marks a repeat.
 */
function mostly(
  column: TimeColumn,
  other: TimeColumn,
  skip: number,
  holds: (own: number, theirs: number, leg: number) => boolean,
): boolean {
  let [tried, held] = [0, 0];
  column.minutes.forEach((own, leg) => {
    const theirs = other.minutes[leg];
    if (own === undefined || theirs === undefined || (skip ? own === column.minutes[leg + skip] : own === 0)) return;
    tried++;
    if (holds(own, theirs, leg)) held++;
  });
  return held > 0 && held >= tried * MOST_ROWS;
}

/** Supposes that two columns are departure and arrival, and sees how much of the table that explains. */
function suppose(dep: TimeColumn, arr: TimeColumn, local: boolean, columns: TimeColumn[], legs: Leg[]) {
  const blocks = legs.map(({ fromOffset, toOffset }, leg) =>
    minutesFrom((dep.minutes[leg] ?? NaN) + (local ? toOffset - fromOffset : 0), arr.minutes[leg] ?? NaN),
  );
  const fit =
    sumOf([...legs.entries()], ([leg, { from, to }]) =>
      blocks[leg] ? Math.min(blockMisfit(from, to, blocks[leg]), 3) : 1,
    ) / legs.length;
  const names = new Map<TimeColumn, Naming>([
    [dep, { role: 'dep' }],
    [arr, { role: 'arr' }],
  ]);
  if (fit > WORST_FIT) return { names, cost: Infinity };
  const free = (role: Role) => columns.filter((column) => !names.has(column) && mayBe(column, role));
  const twinOf = (column: TimeColumn, role: Role, skip: number) =>
    free(role).find(
      (twin) =>
        twin !== column &&
        mostly(
          twin,
          column,
          skip,
          (utc, wall, leg) =>
            minutesFrom(
              utc + (legs[leg]?.[role === 'dep' || role === 'report' ? 'fromOffset' : 'toOffset'] ?? 0),
              wall,
            ) === 0,
        ),
    );
  const pair = (column: TimeColumn, twin: TimeColumn, role: Role) =>
    names.set(column, { role, basis: 'station' }).set(twin, { role, basis: 'utc' });

  const [utcDep, utcArr] = local && dep.basis !== 'utc' ? [twinOf(dep, 'dep', 0), twinOf(arr, 'arr', 0)] : [];
  if (utcDep && utcArr) {
    pair(dep, utcDep, 'dep');
    pair(arr, utcArr, 'arr');
  }
  const block = free('block').find((column) => mostly(column, dep, 0, (length, _, leg) => length === blocks[leg]));
  if (block) names.set(block, { role: 'block' });

  const edges = [
    {
      role: 'report',
      skip: -1,
      beside: [dep, utcArr && utcDep],
      holds: (own: number, off: number) => minutesFrom(own + SHORTEST_BRIEFING, off) <= LONGEST_BRIEFING,
    },
    {
      role: 'release',
      skip: 1,
      beside: [arr, utcDep && utcArr],
      holds: (own: number, on: number) => minutesFrom(on, own) <= LONGEST_DEBRIEF,
    },
  ] as const;
  for (const { role, skip, beside, holds } of edges) {
    const headed = columns.some((column) => column.role === role);
    const fitting = free(role).filter(
      (column) =>
        (column.role ?? (!headed && filled(column) > legs.length / LONGEST_DUTY)) &&
        beside.some(
          (other) => other && (column.basis ?? other.basis) === other.basis && mostly(column, other, skip, holds),
        ),
    );
    const paired = utcDep && utcArr ? fitting.find((column) => twinOf(column, role, skip)) : undefined;
    const best = paired ?? lowest(fitting, (column) => -filled(column));
    if (!best) continue;
    names.set(best, { role });
    const twin = paired && twinOf(best, role, skip);
    if (twin) pair(best, twin, role);
    // A rival that is as full stays unnamed, so that its rows get a warning.
    for (const rival of fitting)
      if (!names.has(rival) && filled(rival) === filled(best)) names.set(rival, { role: undefined });
  }
  return { names, cost: fit - EXPLAINED * countOf([...names.values()], ({ role }) => role) };
}

/** Names columns of times by what they hold: the pair that fits the distances, and what stands just before and after. */
export function nameTimeColumns(columns: TimeColumn[], legs: Leg[]): Map<TimeColumn, Naming> | undefined {
  const candidates = (role: Role) => {
    const full = columns.filter((column) => filled(column) >= legs.length * MOST_ROWS && mayBe(column, role));
    return full.some((column) => column.role === role) ? full.filter((column) => column.role === role) : full;
  };
  const readings = candidates('dep').flatMap((dep) =>
    candidates('arr').flatMap((arr) =>
      arr === dep || arr.basis !== dep.basis
        ? []
        : [true, false].map((local) => suppose(dep, arr, local, columns, legs)),
    ),
  );
  const best = lowest(readings, ({ cost }) => cost);
  return best && best.cost < Infinity ? best.names : undefined;
}
