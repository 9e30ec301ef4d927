/** A code counts again once the camera has not seen it for this long. */
const OUT_OF_VIEW_MS = 2000;

/** The camera reports a code in every frame. This says which reports begin a new look at it. */
export function createSightings(): (code: string, now: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (code, now) => {
    for (const [other, at] of lastSeen) if (now - at > OUT_OF_VIEW_MS) lastSeen.delete(other);
    const isNew = !lastSeen.has(code);
    lastSeen.set(code, now);
    return isNew;
  };
}
