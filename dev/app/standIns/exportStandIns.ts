import type { VaultDirectory } from '@cuebook/core/export/vault';
import type { AuthBrowser } from '@cuebook/mobile/services/authBrowser';
import type { ExportServices } from '@cuebook/mobile/services/exportServices';
import type { Printer } from '@cuebook/mobile/services/printer';
import type { VaultPicker } from '@cuebook/mobile/services/vaultPicker';

declare global {
  /** Chromium's File System Access API, which TypeScript's DOM library omits. */
  function showDirectoryPicker(options: { mode: 'readwrite' }): Promise<FileSystemDirectoryHandle>;
}

const POPUP_POLL_INTERVAL_MS = 100;

function createBrowserPrinter(printerUrl: string): Printer {
  return {
    async printPdf(html, paperSize) {
      const response = await fetch(`${printerUrl}/${paperSize}`, { method: 'POST', body: html });
      if (!response.ok) throw new Error(`The printer stand-in answered ${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}

function isDomException(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}

function openVaultDirectory(root: FileSystemDirectoryHandle): VaultDirectory {
  async function getFileHandle(path: string, create: boolean): Promise<FileSystemFileHandle> {
    const names = path.split('/');
    let directory = root;
    for (const name of names.slice(0, -1))
      directory = await directory.getDirectoryHandle(name, { create });
    return directory.getFileHandle(names.at(-1) ?? '', { create });
  }

  return {
    name: root.name,
    async hasEntry(path) {
      try {
        await getFileHandle(path, false);
        return true;
      } catch (error) {
        if (isDomException(error, 'NotFoundError')) return false;
        const isDirectory = isDomException(error, 'TypeMismatchError');
        if (isDirectory) return true;
        throw error;
      }
    },
    async readFile(path) {
      const file = await (await getFileHandle(path, false)).getFile();
      return new Uint8Array(await file.arrayBuffer());
    },
    async writeFile(path, bytes) {
      const stream = await (await getFileHandle(path, true)).createWritable();
      await stream.write(bytes.slice());
      await stream.close();
    },
  };
}

const browserVaultPicker: VaultPicker = {
  async pickDirectory() {
    try {
      return openVaultDirectory(await showDirectoryPicker({ mode: 'readwrite' }));
    } catch (error) {
      if (isDomException(error, 'AbortError')) return null;
      throw error;
    }
  },
};

/** Null while the popup shows another origin, whose address the browser hides. */
function readPopupUrl(popup: Window): string | null {
  try {
    return popup.location.href;
  } catch (error) {
    if (isDomException(error, 'SecurityError')) return null;
    throw error;
  }
}

const popupAuthBrowser: AuthBrowser = {
  async openAuthSession(url, returnUrl) {
    const popup = window.open(url, 'authorization', 'width=420,height=640');
    while (popup && !popup.closed) {
      const popupUrl = readPopupUrl(popup);
      if (popupUrl?.startsWith(returnUrl)) {
        popup.close();
        return popupUrl;
      }
      await new Promise((resolve) => setTimeout(resolve, POPUP_POLL_INTERVAL_MS));
    }
    return null;
  },
};

/** Expo Go has every module that export needs, so it uses the production services. */
export function createBrowserExportServices(printerUrl: string): ExportServices {
  return {
    printer: createBrowserPrinter(printerUrl),
    vaultPicker: browserVaultPicker,
    authBrowser: popupAuthBrowser,
  };
}
