export function useIsOffline(): boolean {
  return false;
}
