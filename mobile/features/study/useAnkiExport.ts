import { createFileName } from '@cuebook/core/export/fileNames';
import { showToast } from '../../components/Toast';
import { useAccount } from '../../providers/AccountProvider';
import { useServices } from '../../providers/ServicesProvider';
import { getExportDirectory } from '../offline/downloads';
import { createAnkiFile } from './ankiFile';
import type { StudyCard } from './studyCards';

/** Returns a function that writes the cards to a file and opens the share sheet. It works offline. */
export function useAnkiExport(): (cards: StudyCard[], name: string) => Promise<void> {
  const account = useAccount();
  const { sharing } = useServices();
  return async (cards, name) => {
    const [firstCard] = cards;
    if (!firstCard) return;
    const path = `${getExportDirectory(account, firstCard.source.id)}/${createFileName(`${name} cards`, 'txt')}`;
    try {
      await account.files.write(path, createAnkiFile(cards));
      await sharing.shareFile(account.files.getUri(path), 'text/plain');
    } catch (error) {
      console.warn('Anki export failed', error);
      showToast("We couldn't export your cards. Free up some space and try again.", 'error');
    }
  };
}
