import { openAuthSessionAsync } from 'expo-web-browser';

export interface AuthBrowser {
  /** The URL at which the browser returned to `returnUrl`, or null when the user closed it. */
  openAuthSession(url: string, returnUrl: string): Promise<string | null>;
}

export const phoneAuthBrowser: AuthBrowser = {
  async openAuthSession(url, returnUrl) {
    const result = await openAuthSessionAsync(url, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
};
