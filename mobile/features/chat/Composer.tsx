import { MAX_QUESTION_LENGTH } from '@cuebook/core/chat';
import { getUsage } from '@cuebook/core/plans';
import { formatCount } from '@cuebook/core/plurals';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { SHADOWS } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useUser } from '../offline/queries';
import { openChatPaywall } from './useConversation';

interface ComposerProps {
  draft: string;
  placeholder: string;
  canAsk: boolean;
  onChangeDraft(draft: string): void;
  onSend(): void;
}

/** The remaining questions are shown from this count down. */
const LOW_REMAINING_COUNT = 5;
const FADE_STYLE = { position: 'absolute', left: 0, right: 0, top: -10, height: 10 } as const;

function RemainingQuestions(): ReactElement | null {
  const user = useUser().data;
  const remaining = user ? getUsage(user, 'chatMessages', Date.now()).remaining : Infinity;
  if (remaining > LOW_REMAINING_COUNT) return null;
  return (
    <View className="flex-row items-center pl-5 pr-1">
      <Text
        variant="footnote"
        color={remaining === 0 ? 'warning' : 'textTertiary'}
        weight="medium"
        className="flex-1"
      >
        {remaining === 0
          ? "You've used today's free questions"
          : `${formatCount(remaining, 'free question')} left today`}
      </Text>
      <Button label="Upgrade" variant="plain" size="small" onPress={openChatPaywall} />
    </View>
  );
}

export function Composer({
  draft,
  placeholder,
  canAsk,
  onChangeDraft,
  onSend,
}: ComposerProps): ReactElement {
  const colors = useColors();
  // The field has no `maxLength`, which would silently truncate a pasted question.
  const excessLength = draft.trim().length - MAX_QUESTION_LENGTH;
  const canSend = canAsk && draft.trim() !== '' && excessLength <= 0;
  const limitText = formatCount(MAX_QUESTION_LENGTH, 'character');
  return (
    <View className="px-4">
      <LinearGradient
        pointerEvents="none"
        colors={[`${colors.background}00`, colors.background]}
        style={FADE_STYLE}
      />
      <RemainingQuestions />
      {excessLength > 0 && (
        <InlineError
          message={`Questions can have up to ${limitText}. Remove ${excessLength.toLocaleString('en-US')}.`}
          className="pb-2"
        />
      )}
      <View
        className="min-h-[60px] flex-row items-end gap-2 rounded-[30px] bg-raised py-2 pl-5 pr-2"
        style={SHADOWS.floating}
      >
        <TextInput
          aria-label="Question"
          multiline
          numberOfLines={draft === '' ? 1 : undefined}
          value={draft}
          onChangeText={onChangeDraft}
          placeholder={placeholder}
          placeholderTextColor={colors.textTertiary}
          returnKeyType="send"
          submitBehavior="submit"
          onSubmitEditing={() => canSend && onSend()}
          maxFontSizeMultiplier={1.5}
          className="max-h-32 min-w-0 flex-1 self-center px-0 py-2.5 font-regular text-[16px] text-text"
        />
        <RoundButton
          icon="arrowUp"
          label="Send"
          variant={canSend ? 'accent' : 'fill'}
          isDisabled={!canSend}
          onPress={onSend}
        />
      </View>
    </View>
  );
}
