export function createCaptureDoubles(_base) {
  return {};
}
