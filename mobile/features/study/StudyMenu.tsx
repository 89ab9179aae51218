import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { RoundButton } from '../../components/RoundButton';
import { showToast } from '../../components/Toast';
import { CardSheet } from './CardSheet';
import { useSaveCard } from './queries';
import type { StudyCard, StudyScope } from './studyCards';
import { useAnkiExport } from './useAnkiExport';
import { useScopeName } from './useScopeName';

interface StudyMenuProps {
  scope: StudyScope;
  cards: StudyCard[];
  currentCard: StudyCard | undefined;
}

export function StudyMenu({ scope, cards, currentCard }: StudyMenuProps): ReactElement {
  const saveCard = useSaveCard();
  const exportCards = useAnkiExport();
  const scopeName = useScopeName(scope);
  const [isOpen, setIsOpen] = useState(false);
  const [editedCard, setEditedCard] = useState<StudyCard | null>(null);

  function removeCard(card: StudyCard): void {
    saveCard({ ...card, isRemoved: true });
    showToast('Card removed. You can restore it under All cards.');
  }

  const cardActions: SheetAction[] = currentCard
    ? [
        { label: 'Edit this card', icon: 'edit', onPress: () => setEditedCard(currentCard) },
        {
          label: 'Remove this card',
          icon: 'delete',
          isDestructive: true,
          onPress: () => removeCard(currentCard),
        },
      ]
    : [];
  const keptCount = cards.filter(({ isRemoved }) => !isRemoved).length;
  const deckActions: SheetAction[] = [
    {
      label: 'All cards',
      icon: 'cards',
      value: String(keptCount),
      hasChevron: true,
      onPress: () => router.push({ pathname: '/cards', params: { ...scope } }),
    },
    {
      label: 'Export to Anki',
      description: 'In Anki, choose Import and pick the file.',
      icon: 'share',
      isDisabled: keptCount === 0,
      onPress: () => void exportCards(cards, scopeName),
    },
  ];

  return (
    <>
      <RoundButton icon="more" label="Study options" onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Study"
        subtitle={scopeName}
        actionGroups={[cardActions, deckActions]}
      />
      {editedCard && <CardSheet card={editedCard} onClosed={() => setEditedCard(null)} />}
    </>
  );
}
