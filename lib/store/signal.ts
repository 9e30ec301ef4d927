export class Signal {
  private readonly listeners = new Set<() => void>();

  /** Returns what stops the listening. */
  readonly listen = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(): void {
    this.listeners.forEach((listener) => listener());
  }
}
