import { useMemo, useState } from 'react';
import { Button, Column, Row, Screen, Tag, Text } from '@/components/ui';
import type { ImportExits, ReadFile } from '@/features/pdfImport';
import { useToday } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { readRoster, type Roster, type RosterOptions } from '@/lib/roster';
import { counted, dotted } from '@/lib/text';
import { monthText, spanText } from '@/lib/time';
import { periodsAround } from '@/services/duties';
import { ask } from '@/stores/feedback';
import { useSettings } from '@/stores/settings';
import { Changes } from './Changes';
import { FlaggedRows } from './FlaggedRows';
import { contextOf, foresee } from './foresee';
import { ImportDone } from './ImportDone';
import { planImport, type ImportMode, type ImportPlan } from './plan';
import { ReadDuties } from './ReadDuties';
import { ReadingChecks } from './ReadingChecks';
import { changeCount, importRoster, isRevision, loadStored, monthOfRoster, reachOf } from './store';
import { UnknownCodes } from './UnknownCodes';

/** What the user has told the reader about this one file. */
type Answers = Pick<RosterOptions, 'timesAre' | 'corrections'>;

interface ReviewProps {
  fileName: string;
  roster: Roster;
  answers: Answers;
  onAnswer(answers: Answers): void;
  onRestart(): void;
}

function Review({ fileName, roster, answers, onAnswer, onRestart }: ReviewProps) {
  const { database, haptic } = useServices();
  const [mode, setMode] = useState<ImportMode>('replace');
  const [done, setDone] = useState<ImportPlan>();
  const stored = useLiveQuery(loadStored, reachOf(roster));
  const settings = useSettings();
  const context = useLiveQuery(periodsAround, contextOf(reachOf(roster), settings));
  const month = monthOfRoster(roster);
  if (done) return <ImportDone month={month} plan={done} leftOut={roster.flagged.length} onUndone={onRestart} />;

  const { duties, flagged } = roster;
  const toCheck = duties.filter(({ warnings }) => warnings.length > 0).length;
  const plan = stored && planImport(stored.duties, roster, mode);
  const foresight = plan && context && foresee(context, plan, duties, settings);

  async function confirm() {
    const message = 'The roster doesn’t say whose clock it uses. If it’s in UTC, every report time would be wrong.';
    if (
      roster.basisSource === 'assumed' &&
      !(await ask({ title: 'Are these local times?', message, confirmLabel: 'Yes, import', cancelLabel: 'Go back' }))
    )
      return;
    setDone(await importRoster(database, roster, mode, fileName, Date.now()));
    haptic('success');
  }

  return (
    <Screen
      title="Check roster"
      onBack={onRestart}
      footer={
        <Button
          label={`Import ${counted(duties.length, 'duty', 'duties')}`}
          disabled={!stored || duties.length === 0}
          onPress={confirm}
        />
      }
    >
      <Column>
        <Text variant="title" role="heading" aria-level={2}>
          {monthText(month)}
        </Text>
        <Row wrap gap={6}>
          <Tag tone="lime" label={`${duties.length} valid`} />
          {plan && isRevision(plan) && <Tag label={counted(changeCount(plan), 'change')} />}
          {flagged.length > 0 && <Tag tone="warning" label={`${flagged.length} flagged`} />}
          {toCheck > 0 && <Tag tone="warning" label={`${toCheck} to check`} />}
          {foresight && foresight.count > 0 && (
            <Tag tone="warning" label={`${foresight.count} short of rest or over a limit`} />
          )}
        </Row>
        <Text variant="support" colour="soft">
          {dotted(spanText(roster.span), fileName)}. Nothing is saved yet.
        </Text>
      </Column>
      <ReadingChecks roster={roster} onBasis={(timesAre) => onAnswer({ ...answers, timesAre })} />
      <FlaggedRows
        roster={roster}
        onFix={(index, entry) => onAnswer({ ...answers, corrections: { ...answers.corrections, [index]: entry } })}
      />
      <UnknownCodes codes={roster.unknownCodes} />
      {stored && plan && (
        <Changes plan={plan} writtenOn={stored.writtenOn} span={roster.span} mode={mode} onMode={setMode} />
      )}
      <ReadDuties duties={duties} foresight={foresight} />
    </Screen>
  );
}

export function RosterPreview({ file, exits }: { file: ReadFile; exits: ImportExits }) {
  const settings = useSettings();
  const today = useToday();
  const [answers, setAnswers] = useState<Answers>({});
  const roster = useMemo(
    () => readRoster(file.pages, { ...settings, today, ...answers }),
    [file, settings, today, answers],
  );
  if (!roster)
    return exits.refusal('No duties were found in this PDF. Check that it’s your roster, or add duties manually.');
  return (
    <Review fileName={file.name} roster={roster} answers={answers} onAnswer={setAnswers} onRestart={exits.restart} />
  );
}
