import { phoneAuthBrowser, type AuthBrowser } from './authBrowser';
import { phonePrinter, type Printer } from './printer';
import { phoneVaultPicker, type VaultPicker } from './vaultPicker';

export interface ExportServices {
  printer: Printer;
  vaultPicker: VaultPicker;
  authBrowser: AuthBrowser;
}

export function createExportServices(): ExportServices {
  return { printer: phonePrinter, vaultPicker: phoneVaultPicker, authBrowser: phoneAuthBrowser };
}
