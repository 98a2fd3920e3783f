import { useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { Column, Icon, Row, Tap, Text } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { failureText } from '@/stores/feedback';
import { RADIUS, usePalette } from '@/theme';
import { PIN_LENGTH } from './pin';

const DIGIT_ROWS = ['123', '456', '789'];
const SHORT_SCREEN = 720;

const useKeySize = () => (useWindowDimensions().height < SHORT_SCREEN ? 62 : 76);

interface KeyProps {
  label: string;
  onPress(): unknown;
  disabled: boolean;
  /** Without the disc. */
  bare?: boolean;
  children: ReactNode;
}

function PadKey({ label, bare, ...rest }: KeyProps) {
  const size = useKeySize();
  const { field } = usePalette();
  return (
    <Tap
      aria-label={label}
      feel="select"
      style={[
        { width: size, height: size, alignItems: 'center', borderRadius: RADIUS.full },
        !bare && { backgroundColor: field },
      ]}
      {...rest}
    />
  );
}

function PinDots({ filled }: { filled: number }) {
  const { ink, faint } = usePalette();
  return (
    <Row accessible role="img" aria-label={`${filled} of ${PIN_LENGTH} digits entered`} gap={18}>
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[
            { width: 16, height: 16, borderRadius: RADIUS.full, borderWidth: 1.5, borderColor: faint },
            index < filled && { backgroundColor: ink, borderColor: ink },
          ]}
        />
      ))}
    </Row>
  );
}

interface PinPadProps {
  title: string;
  hint: string;
  /** Why the keys are off. */
  blocked?: string;
  /** Gets the PIN at its last digit, and resolves to what was wrong with it, if anything. */
  onEnter(pin: string): Promise<string | void>;
  onFace?(): unknown;
}

/** Shows its own failures, since no dialog appears over the lock. */
export function PinPad({ title, hint, blocked, onEnter, onFace }: PinPadProps) {
  const { haptic } = useServices();
  const size = useKeySize();
  // Two thumbs can type faster than the state renders.
  const typed = useRef('');
  const [filled, setFilled] = useState(0);
  const [problem, setProblem] = useState<string>();
  const disabled = blocked !== undefined;
  const hold = (digits: string) => setFilled((typed.current = digits).length);

  async function type(digit: string) {
    if (typed.current.length === PIN_LENGTH) return;
    setProblem(undefined);
    hold(typed.current + digit);
    if (typed.current.length < PIN_LENGTH) return;
    const fault = await onEnter(typed.current).catch(failureText);
    hold('');
    if (!fault) return;
    setProblem(fault);
    haptic('error');
    AccessibilityInfo.announceForAccessibility(fault);
  }

  const digitKey = (digit: string) => (
    <PadKey key={digit} label={digit} disabled={disabled} onPress={() => void type(digit)}>
      <Text variant="title" colour={disabled ? 'outline' : 'ink'}>
        {digit}
      </Text>
    </PadKey>
  );

  return (
    <Column gap={size / 3} align="center">
      <Column gap={6} align="center">
        <Text variant="title" role="heading" centred>
          {title}
        </Text>
        <Text colour={(blocked ?? problem) ? 'danger' : 'soft'} centred style={{ minHeight: 52 }}>
          {blocked ?? problem ?? hint}
        </Text>
        <PinDots filled={filled} />
      </Column>
      <Column gap={size / 6}>
        {DIGIT_ROWS.map((digits) => (
          <Row key={digits} gap={24}>
            {[...digits].map(digitKey)}
          </Row>
        ))}
        <Row gap={24} style={{ justifyContent: 'flex-end' }}>
          {onFace && (
            <PadKey bare label="Use face recognition" disabled={disabled} onPress={onFace}>
              <Icon name="smile" size={30} colour={disabled ? 'outline' : 'accent'} />
            </PadKey>
          )}
          {digitKey('0')}
          <PadKey
            bare
            label="Delete digit"
            disabled={filled === 0}
            onPress={() => filled < PIN_LENGTH && hold(typed.current.slice(0, -1))}
          >
            <View style={{ transform: [{ scaleX: -1 }] }}>
              <Icon name="cancel" size={30} colour={filled === 0 ? 'outline' : 'ink'} />
            </View>
          </PadKey>
        </Row>
      </Column>
    </Column>
  );
}
