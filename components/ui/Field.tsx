import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, TARGET, TYPE, usePalette } from '@/theme';
import { Icon, type IconName } from '../icons/Icon';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { InputError } from './Problem';
import { Tap } from './Tap';
import { Text } from './Text';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares its row equally with its neighbours. */
  grow?: boolean;
}

function Frame({
  hint,
  error,
  grow,
  focused,
  children,
}: Omit<FieldProps, 'label'> & { focused?: boolean; children: ReactNode }) {
  const palette = usePalette();
  const borderColor = error ? palette.danger : focused ? palette.ink : palette.field;
  return (
    <Column gap={6} grow={grow}>
      <Row
        gap={0}
        style={{
          borderRadius: RADIUS.field,
          borderWidth: 2,
          borderColor,
          backgroundColor: focused ? palette.card : palette.field,
        }}
      >
        {children}
      </Row>
      {error ? <InputError text={error} /> : null}
      {hint && !error ? (
        <Text variant="support" colour="soft" style={{ paddingLeft: 4 }}>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

function Input({ style, ...rest }: TextInputProps & { ref?: Ref<TextInput> }) {
  const { ink, faint } = usePalette();
  return (
    <TextInput
      placeholderTextColor={faint}
      style={[
        TYPE.input,
        { color: ink, minHeight: TARGET, minWidth: 0, outlineWidth: 0, outlineStyle: 'solid' },
        style,
      ]}
      {...rest}
    />
  );
}

export type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput>; accessory?: ReactNode };

export function TextField({ label, hint, error, grow, accessory, onFocus, onBlur, ...input }: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <Frame hint={hint} error={error} grow={grow} focused={focused}>
      <Column grow gap={0}>
        <Text variant="caption" colour="soft" aria-hidden style={{ paddingTop: 8, paddingLeft: 12 }}>
          {label}
        </Text>
        <Input
          aria-label={label}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          // On iOS, only a field that grows with its text keeps the caret above the keyboard.
          scrollEnabled={!input.multiline || input.numberOfLines !== undefined}
          // It reaches up behind its label, so that a tap anywhere in the box lands on it.
          style={[
            { marginTop: -23, paddingTop: 25, paddingBottom: 10, paddingHorizontal: 12 },
            input.multiline && { minHeight: 110, textAlignVertical: 'top' },
          ]}
          {...input}
        />
      </Column>
      {accessory}
    </Frame>
  );
}

/** Looks like a text field, and opens a picker. */
export function PickField({
  label,
  value,
  placeholder,
  icon,
  onPress,
  ...frame
}: FieldProps & { value: string; placeholder?: string; icon?: IconName; onPress(): unknown }) {
  return (
    <Frame {...frame}>
      <Tap
        aria-label={`${label}: ${value || 'not set'}`}
        onPress={onPress}
        style={{
          flex: 1,
          minHeight: 56,
          paddingHorizontal: 12,
          paddingVertical: 8,
          flexDirection: 'row',
          alignItems: 'center',
        }}
      >
        <Column grow gap={2}>
          <Text variant="caption" colour="soft">
            {label}
          </Text>
          <Text variant="input" colour={value ? 'ink' : 'faint'}>
            {value || placeholder}
          </Text>
        </Column>
        {icon && <Icon name={icon} size={20} colour="soft" />}
      </Tap>
    </Frame>
  );
}

export function SearchField({
  label,
  value,
  onChangeText,
  ...input
}: TextInputProps & { label: string; value: string; onChangeText(text: string): void }) {
  return (
    <View
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: 48,
        paddingLeft: 16,
        paddingRight: 2,
        borderRadius: RADIUS.full,
        backgroundColor: usePalette().field,
      }}
    >
      <Icon name="search" size={18} colour="soft" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={{ flex: 1, paddingHorizontal: 10 }}
        {...input}
      />
      {value ? <IconButton bare icon="times" label="Clear" onPress={() => onChangeText('')} /> : null}
    </View>
  );
}
