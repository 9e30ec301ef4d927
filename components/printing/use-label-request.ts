import { useEffect, useRef, useState } from 'react';
import { useRemembered } from '@/lib/live/device-memory';
import { labelSubject } from '@/lib/printing/labels/subject';
import { useLabelHandover, type LabelRequest } from './open-labels';

const lastSubject = labelSubject.nullable();

/** What `openLabels` asked for. After a reload it is the same labels, but they do not print by themselves again. */
export function useLabelRequest(): LabelRequest | undefined {
  const [last, remember] = useRemembered('work/label-subject', lastSubject, null);
  const [request] = useState(
    () => useLabelHandover.getState().request ?? (last ? { subject: last, printAtOnce: false } : undefined),
  );
  const taken = useRef(false);
  useEffect(() => {
    if (taken.current || !request) return;
    taken.current = true;
    useLabelHandover.setState({ request: undefined });
    remember(request.subject);
  }, [request, remember]);
  return request;
}
