import { router } from 'expo-router';
import { Card, Column, IconTile, Row, Section, Text, type IconName } from '@/components/ui';
import { ProLock } from '@/features/pro';

const MODULES: { title: string; detail: string; icon: IconName; href: string; pro?: boolean }[] = [
  { title: 'Schedule', detail: 'Your month', icon: 'calendar-alt', href: '/schedule' },
  { title: 'Roster import', detail: 'New or revised', icon: 'file-upload-alt', href: '/import' },
  { title: 'Layovers', detail: 'Guides and notes', icon: 'globe', href: '/layovers' },
  { title: 'Budget', detail: 'Per diem left', icon: 'wallet', href: '/budgets' },
  { title: 'Readiness', detail: 'Checklist, papers', icon: 'clipboard-notes', href: '/readiness' },
  { title: 'Limits', detail: 'Rest and hours', icon: 'chart-line', href: '/limits' },
  { title: 'Wellness', detail: 'Fatigue check', icon: 'heartbeat', href: '/wellness' },
  { title: 'Bid lines', detail: 'Plan your bid', icon: 'sort-amount-down', href: '/bids', pro: true },
  { title: 'Manuals', detail: 'Procedures', icon: 'book-open', href: '/manuals' },
  { title: 'Phrasebook', detail: '82 languages', icon: 'language', href: '/phrases' },
  { title: 'Flashcards', detail: 'Study decks', icon: 'layer-group', href: '/decks' },
  { title: 'Games', detail: 'For the crew bus', icon: 'puzzle-piece', href: '/games' },
];

export function ModuleTiles() {
  return (
    <Section label="Crew kit">
      <Row wrap align="stretch">
        {MODULES.map(({ title, detail, icon, href, pro }) => (
          <Card
            key={href}
            onPress={() => router.navigate(href)}
            style={{ flexBasis: '45%', flexGrow: 1, justifyContent: 'flex-start' }}
          >
            <IconTile icon={icon} />
            <Column gap={0}>
              <Text variant="heading">{title}</Text>
              <Text variant="support" colour="soft">
                {detail}
              </Text>
            </Column>
            {pro && (
              <Column style={{ position: 'absolute', top: 16, right: 16 }}>
                <ProLock />
              </Column>
            )}
          </Card>
        ))}
      </Row>
    </Section>
  );
}
