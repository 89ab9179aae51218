/** expo-sharing opens `cuebook://expo-sharing` for every share; `shareId` tells one from the next. */
export function redirectSystemPath({ path }: { path: string }): string {
  return /^\w+:\/\/expo-sharing\b/.test(path) ? `/add?shareId=${Date.now()}` : path;
}
