import { router } from 'expo-router';
import { Fragment, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { Button, Divider, Empty, ItemRow, ListCard, Notice, Screen, Section, Text } from '@/components/ui';
import { PeriodCard } from '@/features/duties';
import { useToday } from '@/hooks/useClock';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { dayClock, ruleOf, type Total } from '@/lib/limits';
import { lowest } from '@/lib/lists';
import { counted } from '@/lib/text';
import { useSettings } from '@/stores/settings';
import { FindingNotices } from './FindingNotices';
import { RestRuleRow } from './RestRuleRow';
import type { Standing } from './standing';
import { loadStanding } from './store';
import { TrendCard, TrendRow } from './Trends';

function Outlook({ standing: { trends, recovery, marked }, onPick }: { standing: Standing; onPick(): void }) {
  const [picked, setPicked] = useState<Total>();
  const shown =
    trends.find(({ total }) => total === picked) ??
    lowest(trends, ({ peak, limit = Infinity }) => -peak.length / limit);
  function pick(total: Total) {
    setPicked(total);
    onPick();
  }
  return (
    <>
      {shown && <TrendCard trend={shown} />}
      {marked.length > 0 && (
        <Notice
          tone="warning"
          text={`${counted(marked.length, 'duty ahead is', 'duties ahead are')} short of rest or over a limit. See below the totals.`}
        />
      )}
      <Section label="Rolling totals · Tap to chart">
        <ListCard>
          {trends.map((trend, index) => (
            <Fragment key={trend.total.name}>
              {index > 0 && <Divider />}
              <TrendRow trend={trend} onPress={() => pick(trend.total)} />
            </Fragment>
          ))}
        </ListCard>
      </Section>
      <Section label="In the duties ahead">
        {marked.length === 0 && <Notice text="The times in your schedule show no short rest or exceeded limit." />}
        {marked.map(({ period, findings }) => (
          <PeriodCard
            key={period.first.id}
            dated
            period={period}
            onPress={() => router.push(`/duty/${period.first.id}`)}
          >
            <FindingNotices findings={findings} />
          </PeriodCard>
        ))}
        {recovery && recovery.margin >= 0 && (
          <ListCard>
            <ItemRow icon="bed" title="Your tightest week" detail={`${recovery.figures} · ${recovery.rule}`} />
          </ListCard>
        )}
      </Section>
    </>
  );
}

export function LimitsScreen() {
  const settings = useSettings();
  const standing = useLiveQuery(loadStanding, useToday(), settings);
  const scroller = useRef<ScrollView>(null);
  const { name, figures } = ruleOf(settings);
  return (
    <Screen title="Limits" subtitle={name} scrollRef={scroller}>
      {standing && settings.restRule === 'hours' && (
        <Notice text="Set hours check only your rest. A preset adds limits to these totals.">
          <Button small kind="solid" label="Choose a preset" onPress={() => router.push('/profile/rest')} />
        </Notice>
      )}
      {standing && <Outlook standing={standing} onPick={() => scroller.current?.scrollTo({ y: 0 })} />}
      {standing === null && (
        <Empty
          icon="chart-line"
          title="No hours to count yet"
          text="Import your rosters, past months too, to see your rolling duty and block hours."
        >
          <Button label="Import PDF" onPress={() => router.push('/import')} />
        </Empty>
      )}
      {standing !== undefined && (
        <Section label="Checked against">
          <ListCard>
            <RestRuleRow />
          </ListCard>
          <Text variant="support" colour="soft">
            Days run from midnight, {dayClock(settings).label}. Deadheads count as duty but not block, and standby and
            reserve count {figures.standbyPercent}% as duty. This is a self-check: your airline’s own records decide.
          </Text>
        </Section>
      )}
    </Screen>
  );
}
