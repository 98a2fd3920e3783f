import { useState } from 'react';
import { Card, Chips, Section, Text } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { DUTY_TYPE_NAMES, GROUND_TYPES } from '@/lib/duty';
import { saveSettings, useSettings } from '@/stores/settings';

const MEANINGS = GROUND_TYPES.map((value) => ({ value, label: DUTY_TYPE_NAMES[value] }));

export function CodeQuestion({ code }: { code: string }) {
  const { storage } = useServices();
  const dutyCodes = useSettings((settings) => settings.dutyCodes);
  const question = `What does ${code} mean?`;
  return (
    <Card gap={6}>
      <Text variant="heading">{question}</Text>
      <Chips
        label={question}
        options={MEANINGS}
        value={dutyCodes[code]}
        onChange={(type) => saveSettings(storage, { dutyCodes: { ...dutyCodes, [code]: type } })}
      />
    </Card>
  );
}

export function UnknownCodes({ codes }: { codes: string[] }) {
  // An answered code is no longer unknown, but its question stays so that a slip can be corrected.
  const [asked] = useState(codes);
  if (asked.length === 0) return null;
  return (
    <Section label="New codes · asked once">
      {asked.map((code) => (
        <CodeQuestion key={code} code={code} />
      ))}
    </Section>
  );
}
