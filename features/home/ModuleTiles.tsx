import { router } from 'expo-router';
import { Card, Column, IconTile, Row, Section, Text, type IconName } from '@/components/ui';

const MODULES: { title: string; detail: string; icon: IconName; href: string }[] = [
  { title: 'Schedule', detail: 'Your month', icon: 'calendar-alt', href: '/schedule' },
  { title: 'Roster import', detail: 'New or revised', icon: 'file-upload-alt', href: '/import' },
];

export function ModuleTiles() {
  return (
    <Section label="Crew kit">
      <Row wrap align="stretch">
        {MODULES.map(({ title, detail, icon, href }) => (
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
          </Card>
        ))}
      </Row>
    </Section>
  );
}
