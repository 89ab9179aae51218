import type { ChatScope } from '@cuebook/core/chat';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { InlineError } from '../../components/InlineError';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useServices } from '../../providers/ServicesProvider';
import { useColors } from '../../theme/useColors';
import { AnswerParagraphs } from './AnswerParagraphs';
import { formatAnswer, type Exchange } from './exchanges';

interface ExchangeViewProps {
  exchange: Exchange;
  scope: ChatScope['scope'];
  /** Absent while no question can be sent. */
  onRepeat?(): void;
}

const SCOPE_NAMES = {
  source: 'this source',
  collection: 'this collection',
  library: 'your library',
};
const ACTION_STYLE = { variant: 'plain', iconSize: 19, color: 'textTertiary' } as const;

function describeOrigin({ status, paragraphs }: Exchange, scope: ChatScope['scope']): string {
  if (status === 'answering')
    return paragraphs.length > 0 ? 'Writing…' : `Looking through ${SCOPE_NAMES[scope]}…`;
  if (status === 'declined') return 'Nothing found';
  if (status === 'removed') return 'Answer removed';
  if (scope === 'source') return 'From this source';
  const sourceIds = new Set(
    paragraphs.flatMap(({ citations }) => citations.map(({ source }) => source.id)),
  );
  return `From ${sourceIds.size} of your sources`;
}

function AnswerActions({ exchange, onRepeat }: Omit<ExchangeViewProps, 'scope'>): ReactElement {
  const { sharing } = useServices();
  const text = formatAnswer(exchange.paragraphs);
  const copyAnswer = (): void =>
    void setStringAsync(text).then(
      () => showToast('Answer copied'),
      () => showToast("The answer couldn't be copied.", 'error'),
    );
  const shareAnswer = (): void =>
    void sharing
      .shareText(`${exchange.question}\n\n${text}`)
      .catch(() => showToast("The answer couldn't be shared.", 'error'));
  return (
    <View className="-mb-2 -ml-2 -mt-1 flex-row">
      <RoundButton icon="copy" label="Copy answer" onPress={copyAnswer} {...ACTION_STYLE} />
      <RoundButton icon="share" label="Share answer" onPress={shareAnswer} {...ACTION_STYLE} />
      {onRepeat && (
        <RoundButton
          icon="refresh"
          label="Try another answer"
          onPress={onRepeat}
          {...ACTION_STYLE}
        />
      )}
    </View>
  );
}

function Answer({ exchange, scope, onRepeat }: ExchangeViewProps): ReactElement {
  const colors = useColors();
  const { status, paragraphs, errorMessage } = exchange;
  if (errorMessage) return <InlineError message={errorMessage} onRetry={onRepeat} />;
  return (
    <View className="gap-2">
      <View className="min-h-5 flex-row items-center gap-2 px-1">
        <AppIcon size={20} />
        <Text
          aria-live="polite"
          variant="footnote"
          color="textTertiary"
          weight="semibold"
          className="shrink"
        >
          {describeOrigin(exchange, scope)}
        </Text>
        {status === 'answering' && <ActivityIndicator size="small" color={colors.textTertiary} />}
      </View>
      {paragraphs.length > 0 && <AnswerParagraphs paragraphs={paragraphs} />}
      {status === 'declined' && (
        <Text className="px-1">
          {`I couldn't find that in ${SCOPE_NAMES[scope]}, and I won't guess. Try the words a speaker might have used.`}
        </Text>
      )}
      {status === 'removed' && (
        <Text color="textSecondary" className="px-1">
          This answer came from a source that you deleted.
        </Text>
      )}
      {status === 'complete' && <AnswerActions exchange={exchange} onRepeat={onRepeat} />}
    </View>
  );
}

export function ExchangeView(props: ExchangeViewProps): ReactElement {
  return (
    <View className="gap-4">
      <View className="max-w-[85%] self-end rounded-[20px] rounded-br-md bg-accentFill px-3.5 py-2.5">
        <Text selectable color="white">
          {props.exchange.question}
        </Text>
      </View>
      <Answer {...props} />
    </View>
  );
}
