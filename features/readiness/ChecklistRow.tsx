import { router } from 'expo-router';
import { Column, ItemRow, Notice, Tag } from '@/components/ui';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { DutyPeriod } from '@/lib/duty';
import { useSettings } from '@/stores/settings';
import type { Checklist } from './checklist';
import { loadChecklist } from './store';

export const openChecklist = ({ first }: DutyPeriod) => router.push(`/duty/${first.id}/checklist`);

export function useChecklist({ first, date }: DutyPeriod): Checklist | undefined {
  const checklist = useLiveQuery(loadChecklist, first.id, date, useSettings());
  return checklist?.period.first.id === first.id ? checklist : undefined;
}

export function ReadyBadge() {
  return <Tag tone="lime" icon="check" label="Ready" />;
}

export function Progress({ checklist: { items, left } }: { checklist: Checklist }) {
  if (left === 0) return <ReadyBadge />;
  return <Tag tone={items.some(({ flag, done }) => flag && !done) ? 'warning' : 'plain'} label={`${left} left`} />;
}

interface ChecklistRowProps {
  period: DutyPeriod;
  detail?: string;
  /** Which flags to spell out. Home has its own notice for documents, and Duty Detail for rest. */
  warnOf: 'rest' | 'documents';
}

/** For a ListCard: leads to a period's checklist, with its badge and whatever it flags that is not yet acknowledged. */
export function ChecklistRow({ period, detail, warnOf }: ChecklistRowProps) {
  const checklist = useChecklist(period);
  const open = checklist?.items.filter(({ document, done }) => !done && warnOf === (document ? 'documents' : 'rest'));
  return (
    <>
      <ItemRow icon="clipboard-notes" title="Checklist" detail={detail} onPress={() => openChecklist(period)}>
        {checklist && <Progress checklist={checklist} />}
      </ItemRow>
      {open?.map(
        ({ id, flag }) =>
          flag && (
            <Column key={id} style={{ paddingBottom: 12 }}>
              <Notice tone="warning" {...flag} />
            </Column>
          ),
      )}
    </>
  );
}
