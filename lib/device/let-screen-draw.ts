/** Gives up the thread for a moment, in the middle of long work. */
export function letScreenDraw(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
