import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { pickFile } from '@/lib/device/pick-file';
import type { PickedFile } from '@/lib/device/picked-file';
import { ServerError } from '@/lib/live/server-calls';
import { syncNow } from '@/lib/live/sync-status';
import type { ImportKind } from '@/lib/warehouse/import/kinds';
import type { Fault, ImportOptions, ImportRefusal, ImportReport, Progress } from '@/lib/warehouse/import/report';
import { LIMITS } from '@/lib/warehouse/limits';

import { sendImport } from './send-import';

/** Phones and browsers disagree on what a CSV file is. */
const CSV_TYPES = ['text/*', 'text/csv', 'text/tab-separated-values', 'application/csv', 'application/vnd.ms-excel'];

export interface Attempt {
  file: PickedFile;
  options: ImportOptions;
}

export interface Importing {
  /** The latest, running or ended. */
  attempt: Attempt | undefined;
  running: boolean;
  progress: Progress | null;
  report: ImportReport | undefined;
  error: Error | null;
  faults: Fault[];
  /** Asks for a file and checks it with a dry run. */
  choose(): Promise<void>;
  /** Sends the same file with those options changed. */
  resend(options: Partial<ImportOptions>): void;
  reset(): void;
}

export function useImport(kind: ImportKind): Importing {
  const [progress, setProgress] = useState<Progress | null>(null);
  const { variables, isPending, data, error, mutate, reset } = useMutation({
    mutationFn({ file, options }: Attempt) {
      setProgress(null);
      return sendImport(kind, file.bytes, options, setProgress);
    },
    onSuccess: ({ dryRun }) => dryRun || syncNow(),
    gcTime: 0,
  });
  return {
    attempt: variables,
    running: isPending,
    progress,
    report: data,
    error,
    faults: (error instanceof ServerError && (error.body as ImportRefusal | null)?.faults) || [],
    async choose() {
      const file = await pickFile({ mimeTypes: CSV_TYPES, maxBytes: LIMITS.importBytes });
      if (file) mutate({ file, options: { dryRun: true } });
    },
    resend: (options) => variables && mutate({ ...variables, options: { ...variables.options, ...options } }),
    reset,
  };
}
