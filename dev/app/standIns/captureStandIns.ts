import type { CaptureServices } from '@cuebook/mobile/services/captureServices';
import type { BaseServices } from '@cuebook/mobile/services/services';

export function createExpoGoCaptureServices(_base: BaseServices): CaptureServices {
  return {};
}

export function createBrowserCaptureServices(_base: BaseServices): CaptureServices {
  return {};
}
