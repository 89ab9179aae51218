import { formatCount } from '@cuebook/core/plurals';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState, View } from 'react-native';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { useStudyData } from './queries';
import { selectDueCards } from './studyCards';

const MAX_BADGE_COUNT = 99;

/** The time at which the app last came to the foreground, since cards become due overnight. */
function useForegroundTimeMs(): number {
  const [timeMs, setTimeMs] = useState(Date.now);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setTimeMs(Date.now()));
    return () => subscription.remove();
  }, []);
  return timeMs;
}

/** Opens Study for the library or one collection, and shows how many of its cards are due. */
export function StudyButton({ collectionId }: { collectionId?: string }): ReactElement {
  const { cards } = useStudyData({ collectionId });
  const dueCount = selectDueCards(cards, useForegroundTimeMs()).length;
  return (
    <View>
      <RoundButton
        icon="study"
        iconSize={22}
        label={dueCount > 0 ? `Study, ${formatCount(dueCount, 'card')} due` : 'Study'}
        onPress={() =>
          router.push({ pathname: '/study', params: collectionId ? { collectionId } : {} })
        }
      />
      {dueCount > 0 && (
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute -right-1.5 -top-1.5 h-[22px] min-w-[22px] items-center justify-center rounded-full border-2 border-background bg-accentFill px-1"
        >
          <Text variant="tabLabel" weight="bold" color="white" isTabular allowFontScaling={false}>
            {dueCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : dueCount}
          </Text>
        </View>
      )}
    </View>
  );
}
