import { useState } from 'react';
import { Button, Sheet, Text, TextField } from '@/components/ui';
import { attempt } from '@/stores/feedback';

interface PasswordSheetProps {
  name: string;
  wrongPassword: boolean;
  onSubmit(password: string): Promise<unknown>;
  onClose(): void;
}

export function PasswordSheet({ name, wrongPassword, onSubmit, onClose }: PasswordSheetProps) {
  const [password, setPassword] = useState('');
  const submit = () => attempt(() => onSubmit(password));
  return (
    <Sheet
      title="This PDF has a password"
      onClose={onClose}
      footer={<Button label="Open PDF" disabled={!password} onPress={submit} />}
    >
      <Text colour="soft">It’s used once, to open {name}, and isn’t kept.</Text>
      <TextField
        autoFocus
        secureTextEntry
        autoCapitalize="none"
        label="PDF password"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
        error={wrongPassword && !password ? 'That password didn’t open it. Try again.' : undefined}
      />
    </Sheet>
  );
}
