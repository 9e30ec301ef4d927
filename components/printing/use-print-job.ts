import { useCallback, useRef, useState } from 'react';
import { letScreenDraw } from '@/lib/device/let-screen-draw';
import type { OnProgress } from '@/lib/printing/page';

export type JobKind = 'print' | 'pdf' | 'zpl';

const FAILURES: Record<JobKind, string> = {
  print: 'Printing failed. Nothing is lost: try again, or share the PDF.',
  pdf: 'The PDF could not be shared. Nothing is lost: try again.',
  zpl: 'The ZPL file could not be shared. Nothing is lost: try again.',
};

export interface PrintJob {
  running?: JobKind;
  progress?: string;
  problem?: string;
  run: (kind: JobKind, work: (onProgress: OnProgress) => Promise<unknown>) => Promise<void>;
}

/** Runs one print or share at a time, since phones refuse a second dialog, and turns a failure into words. */
export function usePrintJob(): PrintJob {
  const [state, setState] = useState<Omit<PrintJob, 'run'>>({});
  const busy = useRef(false);

  const run = useCallback<PrintJob['run']>(async (kind, work) => {
    if (busy.current) return;
    busy.current = true;
    setState({ running: kind });
    try {
      // Lets the button show that it is busy before a long layout holds the thread.
      await letScreenDraw();
      await work((done, count) => setState({ running: kind, progress: `Page ${done} of ${count}` }));
      setState({});
    } catch (error) {
      setState({ problem: `${FAILURES[kind]} (${error instanceof Error ? error.message : String(error)})` });
    } finally {
      busy.current = false;
    }
  }, []);

  return { ...state, run };
}

/** The running job's button is busy, and the others wait for it. */
export function jobButtonState(kind: JobKind, running: JobKind | undefined): { busy: boolean; disabled: boolean } {
  return { busy: running === kind, disabled: running !== undefined && running !== kind };
}
