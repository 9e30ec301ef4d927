import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { confirm } from '@/components/confirm';
import { letScreenDraw } from '@/lib/device/let-screen-draw';
import { shareFile } from '@/lib/device/share';
import { ServerError } from '@/lib/live/server-calls';
import { localDay } from '@/lib/warehouse/days';
import { csvHeader, csvLines, type Columns } from '@/lib/warehouse/reports/csv';
import { counted } from '@/lib/warehouse/wording';

/** Between parts the screen can draw its progress. */
const PART = 5000;

type Props<Row> = {
  name: string;
  columns: Columns<Row>;
  /** Hands all the report's rows to `write`, in order. A ServerError means that older ones could not be had. */
  read: (write: <Source>(sources: readonly Source[], toRow: (source: Source) => Row) => Promise<void>) => Promise<void>;
};

export function ExportButton<Row>({ name, columns, read }: Props<Row>): ReactNode {
  const [written, setWritten] = useState<number | null>(null);

  async function exportCsv(): Promise<void> {
    const parts = [csvHeader(columns)];
    let rows = 0;
    let fileName = `${name} ${localDay(new Date())}`;
    try {
      await read(async (sources, toRow) => {
        for (let start = 0; start < sources.length; start += PART) {
          const part = sources.slice(start, start + PART);
          parts.push(csvLines(columns, part.map(toRow)));
          setWritten((rows += part.length));
          await letScreenDraw();
        }
      });
    } catch (error) {
      if (!(error instanceof ServerError)) throw error;
      const message = `Older rows are on the server, which cannot be reached. The file would have only ${counted(rows, 'row')}.`;
      if (!(await confirm({ title: 'Export without older rows?', message, confirmLabel: 'Export these' }))) return;
      fileName += ' incomplete';
    } finally {
      setWritten(null);
    }
    await shareFile({ name: fileName, type: 'csv', content: parts.join('') });
  }

  return (
    <Button label={written === null ? 'Export CSV' : `${counted(written, 'row')}…`} icon={Share} onPress={exportCsv} />
  );
}
