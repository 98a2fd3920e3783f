import { useState } from 'react';
import { Button, Card, Column, HeroCard, IconTile, Meter, Problem, Row, Text, TextField } from '@/components/ui';
import { MANUAL_LIMITS } from '../manual';
import type { Progress, UnreadFile } from './useManualFiles';

const PROMISES = [
  ['file-alt', `PDF, Markdown or text files, up to ${MANUAL_LIMITS.fileMegabytes} MB each`],
  ['search', 'Every word can be searched, with no signal'],
  ['sync', 'A file with the same title replaces the old version'],
  ['shield-check', 'They’re read and kept on this phone'],
] as const;

export function ImportIntro({ heading }: { heading: string }) {
  return (
    <>
      <Text variant="title" role="heading" aria-level={2}>
        {heading}
      </Text>
      <Card gap={16}>
        {PROMISES.map(([icon, promise]) => (
          <Row key={icon} gap={14}>
            <IconTile tone="good" size={44} icon={icon} />
            <Text grow variant="strong">
              {promise}
            </Text>
          </Row>
        ))}
      </Card>
    </>
  );
}

export function ProgressCard({ name, share, label }: Progress) {
  return (
    <HeroCard>
      <Text variant="heading" numberOfLines={2}>
        {name}
      </Text>
      <Meter label={name} share={share} />
      <Text variant="label" colour="accent">
        {label}
      </Text>
    </HeroCard>
  );
}

export function UnreadCard({ file, reason, locked, onUnlock }: UnreadFile & { onUnlock?(password: string): void }) {
  const [password, setPassword] = useState('');
  return (
    <Column>
      <Problem title={file.name} text={reason} />
      {locked && onUnlock && (
        <Row>
          <TextField
            grow
            secureTextEntry
            label="PDF password"
            autoCapitalize="none"
            value={password}
            onChangeText={setPassword}
            onSubmitEditing={() => onUnlock(password)}
          />
          <Button small kind="solid" label="Open" disabled={!password} onPress={() => onUnlock(password)} />
        </Row>
      )}
    </Column>
  );
}
