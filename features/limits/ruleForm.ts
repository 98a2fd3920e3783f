import { z } from 'zod';
import {
  FIGURE_RULES,
  figuresSchema,
  PRESET_IDS,
  PRESETS,
  totalName,
  TOTALS,
  type FigureName,
  type PresetId,
  type RuleFigures,
} from '@/lib/limits';
import { settingsSchema, type Settings } from '@/lib/settings';
import { typedNumber } from '@/lib/typedNumber';

interface FigureField {
  group: string;
  name: FigureName;
  label: string;
  /** Any preset may have it, and leaving it empty sets no limit. */
  optional?: boolean;
}

const AMBIGUOUS = 'Use no thousands separator, and at most two decimals.';

const FIELDS: FigureField[] = [
  { group: 'Least rest, in hours', name: 'restAtBase', label: 'At base' },
  { group: 'Least rest, in hours', name: 'restAway', label: 'Away from base' },
  { group: 'Least rest, in hours', name: 'restAfterCrossing', label: 'Away, after a large time difference' },
  { group: 'Least rest, in hours', name: 'timeDifference', label: 'A large time difference is at least' },
  { group: 'Least rest, in hours', name: 'restAfterLongDuty', label: 'After a long duty' },
  { group: 'Least rest, in hours', name: 'longDuty', label: 'A long duty is over' },
  { group: 'Limits, in hours', name: 'longestPeriod', label: 'One period without extra crew', optional: true },
  ...TOTALS.map((total) => ({ group: 'Limits, in hours', name: total.name, label: totalName(total), optional: true })),
  { group: 'Standby and reserve', name: 'standbyPercent', label: 'Share counted as duty (%)' },
  { group: 'Recovery rest', name: 'recovery', label: 'Hours off in a row' },
  { group: 'Recovery rest', name: 'recoveryNights', label: 'Local nights in it' },
  { group: 'Recovery rest', name: 'recoveryApart', label: 'Most hours between two' },
  { group: 'Recovery rest', name: 'recoveryDays', label: 'Once in this many calendar days' },
];

export const fieldsOf = (preset: PresetId): FigureField[] =>
  FIELDS.filter(({ name, optional }) => optional || name in PRESETS[preset].figures);

export const typedFigures = (figures: RuleFigures): Record<string, string> =>
  Object.fromEntries(FIELDS.map(({ name }) => [name, String(figures[name] ?? '')]));

export function ruleValues({ restRule, restMinHours, editedRules }: Settings) {
  const typed = (preset: PresetId) => typedFigures(editedRules[preset] ?? PRESETS[preset].figures);
  return { restRule, restMinHours: String(restMinHours), figures: { easa: typed('easa'), faa: typed('faa') } };
}

/** Gives the settings to change. Only the chosen rule's fields are read, since the others are out of sight. */
export function ruleFormSchema({ editedRules }: Settings) {
  return z
    .object({
      restRule: settingsSchema.shape.restRule.unwrap(),
      restMinHours: z.string(),
      figures: z.record(z.enum(PRESET_IDS), z.record(z.string(), z.string())),
    })
    .transform(({ restRule, restMinHours, figures }, context): Partial<Settings> => {
      function read(text: string | undefined, name: FigureName, ...path: string[]) {
        const { data, error } = typedNumber(FIGURE_RULES[name]).safeParse(text);
        // "1,000" would otherwise be read as one hour.
        const message = /[.,]\d{3}/.test(text ?? '') ? AMBIGUOUS : error?.issues[0]?.message;
        if (message) context.addIssue({ code: 'custom', message, path });
        return data;
      }
      if (restRule === 'hours') return { restRule, restMinHours: read(restMinHours, 'restAtBase', 'restMinHours') };

      const typed = figures[restRule];
      const { data: own } = figuresSchema.safeParse(
        Object.fromEntries(
          fieldsOf(restRule)
            .filter(({ name, optional }) => !optional || typed[name]?.trim())
            .map(({ name }) => [name, read(typed[name], name, 'figures', restRule, name)]),
        ),
      );
      const edited = { ...editedRules, [restRule]: own };
      // An unedited preset is not stored, so that it follows the app when the regulation changes.
      if (FIELDS.every(({ name }) => own?.[name] === PRESETS[restRule].figures[name])) delete edited[restRule];
      return { restRule, editedRules: edited };
    });
}
