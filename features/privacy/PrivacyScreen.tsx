import { HeroCard, IconTile, ItemRow, ListCard, Screen, Section, Text, type IconName } from '@/components/ui';

const FACTS: Record<string, { icon: IconName; title: string; detail: string }[]> = {
  'On this phone': [
    {
      icon: 'calendar-alt',
      title: 'Everything that you add',
      detail: 'Your schedule, notes, documents, manuals, budgets, wellness check-ins, bids, decks and settings.',
    },
    {
      icon: 'file-alt',
      title: 'Roster PDFs are read here',
      detail: 'Neither the file nor your colleagues’ names are kept.',
    },
    {
      icon: 'lock',
      title: 'Your PIN and your face',
      detail: 'The PIN is a salted hash in the phone’s secure storage. The app never sees your face or fingerprint.',
    },
  ],
  'What the server keeps': [
    {
      icon: 'gift',
      title: 'Only if you invite or redeem',
      detail:
        'A random account number, your invite code, which account redeemed which code, your free Pro days, and a hash of a random installation number, so that each phone redeems once. Deleting your account in Profile removes all but that hash.',
    },
    {
      icon: 'envelope',
      title: 'Only if you sign in by email',
      detail: 'A one-way hash of your address. The address itself is used to send the code, and isn’t stored.',
    },
    {
      icon: 'map-marker',
      title: 'Never where you fly',
      detail:
        'Refreshing a guide downloads every city’s, with no sign-in. The server sees your network address when you connect, and keeps a hash of it for a while to limit abuse.',
    },
  ],
  'Copies that you control': [
    {
      icon: 'export',
      title: 'Files that you share',
      detail: 'Backups, calendars and budget exports go where you send them, unencrypted.',
    },
    {
      icon: 'sync',
      title: 'Your phone’s own backup',
      detail:
        'An iPhone’s iCloud or computer backup includes this app’s data. On Android it stays out of Google’s cloud backup, and moves only in a direct transfer to a new phone.',
    },
    {
      icon: 'bell',
      title: 'Reminders',
      detail:
        'They show a report time and route on your lock screen, unless you hide previews in the phone’s settings.',
    },
  ],
};

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <HeroCard gap={8}>
        <IconTile icon="shield-check" size={48} tone="lime" round />
        <Text variant="title">Your roster stays on this phone</Text>
        <Text colour="soft">There are no analytics, no adverts and no tracking, and you need no account.</Text>
      </HeroCard>
      {Object.entries(FACTS).map(([label, facts]) => (
        <Section key={label} label={label}>
          <ListCard>
            {facts.map((fact) => (
              <ItemRow key={fact.title} {...fact} />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}
