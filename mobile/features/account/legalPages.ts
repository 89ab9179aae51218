import { openBrowserAsync } from 'expo-web-browser';
import { showToast } from '../../components/Toast';
import { useServices } from '../../providers/ServicesProvider';

interface LegalPages {
  openTerms(): void;
  openPrivacyPolicy(): void;
}

function openPage(url: string): void {
  openBrowserAsync(url).catch(() => showToast("We couldn't open that page.", 'error'));
}

export function useLegalPages(): LegalPages {
  const { config } = useServices();
  return {
    openTerms: () => openPage(config.termsUrl),
    openPrivacyPolicy: () => openPage(config.privacyUrl),
  };
}
