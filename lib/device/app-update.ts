/** Gives a way to switch to a newer version once one is ready. The phone app is updated by installing it. */
export function useAppUpdate(): (() => void) | null {
  return null;
}
