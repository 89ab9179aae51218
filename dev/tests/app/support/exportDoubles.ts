import { answerConsentPage } from '../../support/notionConsent';

/** The printer's "PDF" is the HTML that it received. The vault's files are in `vault.files`. */
export function createExportDoubles() {
  const files = new Map();
  const vault = {
    name: 'Vault',
    files,
    hasEntry: async (path) => files.has(path),
    readFile: async (path) => files.get(path),
    writeFile: async (path, bytes) => void files.set(path, bytes),
  };
  return {
    printer: { printPdf: jest.fn(async (html) => Buffer.from(html)) },
    vaultPicker: { vault, pickDirectory: jest.fn(async () => vault) },
    authBrowser: { openAuthSession: jest.fn((url) => answerConsentPage(url, 'allow')) },
  };
}
