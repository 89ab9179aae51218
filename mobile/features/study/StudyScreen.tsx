import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ScreenHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { CardReview } from './CardReview';
import { useStudyData } from './queries';
import { SessionFinish } from './SessionFinish';
import { SessionProgress } from './SessionProgress';
import type { StudyScope } from './studyCards';
import { StudyMenu } from './StudyMenu';
import { StudyStatus } from './StudyStatus';
import { useDeckRequests } from './useDeckRequests';
import { useScopeName } from './useScopeName';
import { useSession } from './useSession';

export function StudyScreen({ scope }: { scope: StudyScope }): ReactElement {
  const data = useStudyData(scope);
  const scopeName = useScopeName(scope);
  // Opening Study for a source or a collection is the request for its cards.
  const deckRequests = useDeckRequests(data, Boolean(scope.sourceId ?? scope.collectionId));
  const {
    session,
    currentCard,
    finishedCount,
    totalCount,
    dueCount,
    gradeCard,
    undoReview,
    startSession,
  } = useSession(data);
  const position = finishedCount + 1;

  return (
    <Screen hasBottomInset>
      <ScreenHeader
        title="Study"
        subtitle={currentCard ? `Card ${position} of ${totalCount}` : scopeName}
        leadingAction="close"
        trailing={
          data.cards.length > 0 && (
            <StudyMenu scope={scope} cards={data.cards} currentCard={currentCard} />
          )
        }
      />
      {currentCard ? (
        <>
          <SessionProgress position={position} totalCount={totalCount} />
          <CardReview
            key={`${currentCard.id}:${session?.reviews.length}`}
            card={currentCard}
            followingCount={totalCount - position}
            onGrade={(grade) => gradeCard(currentCard, grade)}
            onUndo={undoReview}
          />
        </>
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerClassName="grow justify-center pb-12"
        >
          {session && undoReview && totalCount > 0 ? (
            <SessionFinish
              session={session}
              cards={data.cards}
              dueCount={dueCount}
              onContinue={startSession}
              onUndo={undoReview}
            />
          ) : (
            <StudyStatus data={data} deckRequests={deckRequests} />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}
