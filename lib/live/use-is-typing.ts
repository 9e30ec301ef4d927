import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** True from a change of the text until the typing pauses. Work that the next key would undo waits for that. */
export function useIsTyping(text: string): boolean {
  const [rested, setRested] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setRested(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text !== rested;
}
