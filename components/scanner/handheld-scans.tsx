import type { ReactNode } from 'react';

import { toast } from '@/components/toast';

import { ScanListener } from './scan-listener';
import { type ScanHandler, useScanQueue } from './use-scan-queue';

type Props = {
  onScan: ScanHandler;
  /** Gives way to any other scanner on the screen. */
  fallback?: boolean;
};

/** Takes handheld scans on a screen that shows no scanner. Verdicts appear as toasts. */
export function HandheldScans({ onScan, fallback }: Props): ReactNode {
  const enqueue = useScanQueue(onScan, ({ message, tone }) => message && toast(message, tone));
  return <ScanListener onCode={enqueue} fallback={fallback} />;
}
