import { extractDigits, SIGN_IN_CODE_LENGTH } from '@cuebook/core/signIn';
import { clsx } from 'clsx';
import { useEffect, useState, type ReactElement, type Ref } from 'react';
import { TextInput, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '../../components/Text';
import { playHaptic } from '../../theme/haptics';

interface CodeInputProps {
  ref: Ref<TextInput>;
  code: string;
  onChange(code: string): void;
  isRejected: boolean;
}

const SHAKE_OFFSETS = [-10, 9, -7, 4, 0];
const SHAKE_STEP_MS = 60;

/** iOS ignores touches on a view with an opacity below 0.01. */
const HIDDEN_INPUT_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  opacity: 0.02,
  color: 'transparent',
} as const;

/** Digits that overflow the field start a new code: a paste, an autofill, or typing after an error. */
function getNextCode(code: string, text: string): string {
  const digits = extractDigits(text);
  const newDigits = digits.length > SIGN_IN_CODE_LENGTH ? digits.slice(code.length) : digits;
  return newDigits.slice(0, SIGN_IN_CODE_LENGTH);
}

/** One invisible text field over six boxes, so that paste, autofill and screen readers work. */
export function CodeInput({ ref, code, onChange, isRejected }: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(() => {
    if (!isRejected) return;
    playHaptic('error');
    offset.set(
      withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: SHAKE_STEP_MS }))),
    );
  }, [isRejected, offset]);

  function getBorderClass(index: number): string {
    if (isRejected) return 'border-danger';
    return isFocused && index === code.length ? 'border-progress' : 'border-border';
  }

  return (
    <Animated.View style={shakeStyle}>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-[62px] flex-1 items-center justify-center rounded-[14px] border-[1.5px] bg-surface',
              index === SIGN_IN_CODE_LENGTH / 2 && 'ml-2',
              getBorderClass(index),
            )}
          >
            <Text variant="title" weight="bold">
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        ref={ref}
        aria-label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        value={code}
        onChangeText={(text) => onChange(getNextCode(code, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        selection={{ start: code.length, end: code.length }}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        selectionColor="transparent"
        style={HIDDEN_INPUT_STYLE}
      />
    </Animated.View>
  );
}
