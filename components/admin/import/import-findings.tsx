import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { SectionHeading } from '@/components/section-heading';
import { type Effect, type Fault, type ImportReport, placeOf } from '@/lib/warehouse/import/report';
import type { Tone } from '@/lib/warehouse/statuses';
import { counted, figure } from '@/lib/warehouse/wording';

import { KIND_WORDS } from './kind-words';

/** Changes come first, as they overwrite something. */
const EFFECTS: { effect: Effect; heading: string; will: string; did: string; tone: Tone }[] = [
  { effect: 'changed', heading: 'To change', will: 'to change', did: 'changed', tone: 'warning' },
  { effect: 'added', heading: 'To add', will: 'to add', did: 'added', tone: 'success' },
  { effect: 'unchanged', heading: 'Left out', will: 'left out', did: 'left out', tone: 'neutral' },
];

export function Summary({ report }: { report: ImportReport }): ReactNode {
  const { kind, dryRun, added, changed, packs } = report;
  const counts = EFFECTS.filter(({ effect }) => report[effect] > 0).map(({ effect, will, did }) => {
    const inPacks = effect === 'added' && packs > 0 ? `, as ${counted(packs, 'pack')}` : '';
    return `${counted(report[effect], KIND_WORDS[kind].noun)} ${dryRun ? will : did}${inPacks}.`;
  });
  const title = added + changed === 0 ? 'Nothing new in this file' : dryRun ? 'Ready to import' : 'Imported';
  return <Notice tone={dryRun ? 'info' : 'success'} title={title} message={counts.join(' ')} />;
}

export function Preview({ report }: { report: ImportReport }): ReactNode {
  return (
    <>
      <Notice tone="warning" message={report.warnings.join('\n')} />
      {EFFECTS.flatMap(({ effect, heading, tone }) => {
        const readings = report.preview.filter((reading) => reading.effect === effect);
        if (readings.length === 0) return [];
        const note =
          readings.length < report[effect] ? `The first ${readings.length} of ${figure(report[effect])}` : undefined;
        return [
          <SectionHeading key={effect} title={heading} note={note} />,
          ...readings.map(({ row, code, text }) => (
            <Card key={row} code={code} detail={[`Row ${row}`, text].filter(Boolean).join(' · ')} tone={tone} />
          )),
        ];
      })}
    </>
  );
}

export function FaultList({ faults }: { faults: Fault[] }): ReactNode {
  return faults.map((fault) => <Card key={fault.row} title={placeOf(fault)} detail={fault.cause} tone="danger" />);
}
