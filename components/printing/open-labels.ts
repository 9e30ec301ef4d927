import { router } from 'expo-router';
import { create } from 'zustand';
import type { LabelSubject } from '@/lib/printing/labels/subject';

export interface LabelRequest {
  subject: LabelSubject;
  printAtOnce: boolean;
  /** What was just booked, where this screen is the first that can say so. */
  booked?: string;
}

type Opening = Partial<Omit<LabelRequest, 'subject'>> & { replace?: boolean };

/** Carries a request to the print screen, which takes it. A thousand ids would not fit in a URL. */
export const useLabelHandover = create<{ request?: LabelRequest }>(() => ({}));

/**
 * Opens the labels of some packs, a receipt or some bins. With `printAtOnce` the print dialog opens by itself, if a
 * label size was ever chosen on this device. With `replace` the current screen leaves the stack.
 */
export function openLabels(subject: LabelSubject, { printAtOnce = false, replace, booked }: Opening = {}): void {
  useLabelHandover.setState({ request: { subject, printAtOnce, booked } });
  if (replace) router.replace('/labels/print');
  else router.push('/labels/print');
}
