import { router, useLocalSearchParams } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';

import { FileChoice } from '@/components/admin/import/file-choice';
import { ImportChoices } from '@/components/admin/import/import-choices';
import { FaultList, Preview, Summary } from '@/components/admin/import/import-findings';
import { ImportProgress } from '@/components/admin/import/import-progress';
import { KIND_WORDS } from '@/components/admin/import/kind-words';
import { StockLabels } from '@/components/admin/import/stock-labels';
import { type Attempt, type Importing, useImport } from '@/components/admin/import/use-import';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { LoadingState } from '@/components/states';
import { useSyncStatus } from '@/lib/live/sync-status';
import { IMPORT_KINDS } from '@/lib/warehouse/import/kinds';

type StepProps = { importing: Importing; attempt: Attempt };

function Outcome({ importing, attempt: { options } }: StepProps): ReactNode {
  const { running, progress, report, error, faults } = importing;
  const doing = options.dryRun ? 'Checking' : 'Importing';
  if (running && !progress) return <LoadingState message={`${doing}…`} />;
  if (running && progress) return <ImportProgress progress={progress} doing={doing} />;
  if (report && !report.dryRun) {
    return (
      <>
        <Summary report={report} />
        {report.packs > 0 && <StockLabels report={report} />}
        {report.kind === 'bins' && (
          <Button kind="secondary" label="Print bin labels" onPress={() => router.push('/labels/bins')} />
        )}
      </>
    );
  }
  const unsure = options.dryRun ? '' : ' The file was imported whole or not at all. Check it again to see which.';
  return (
    <>
      {report && <Summary report={report} />}
      {faults.length > 0 ? (
        <Notice
          tone="danger"
          title="Nothing was imported"
          message="Mend what is listed below, then choose the file again."
        />
      ) : (
        <Notice tone="danger" message={error && error.message + unsure} />
      )}
      <ImportChoices importing={importing} options={options} />
      <FaultList faults={faults} />
      {report && <Preview report={report} />}
    </>
  );
}

function NextStep({
  importing: { report, error, faults, choose, resend, reset },
}: {
  importing: Importing;
}): ReactNode {
  if (report && !report.dryRun) return <Button kind="secondary" label="Import more" onPress={reset} />;
  if (report && report.added + report.changed > 0)
    return <Button label="Import" onPress={() => resend({ dryRun: false })} />;
  if (error && faults.length === 0)
    return <Button label="Check again" onPress={() => resend({ dryRun: true, again: undefined })} />;
  return <Button icon={FileUp} label="Choose a file" onPress={choose} />;
}

export default function ImportScreen(): ReactNode {
  const asked = useLocalSearchParams<{ kind?: string }>().kind;
  const [kind, setKind] = useState(IMPORT_KINDS.find((each) => each === asked) ?? 'products');
  const importing = useImport(kind);
  const { attempt, running, report, reset } = importing;
  const { online } = useSyncStatus();
  const mayStartOver = !running && report?.dryRun !== false;
  return (
    <Screen
      title="Import"
      back="/admin"
      sync
      keepAwake={running}
      footer={!running && <NextStep importing={importing} />}
    >
      {attempt ? (
        <>
          <Card
            code={attempt.file.name}
            detail={KIND_WORDS[kind].label}
            actions={mayStartOver && <Button compact kind="secondary" label="Start over" onPress={reset} />}
          />
          <Outcome importing={importing} attempt={attempt} />
        </>
      ) : (
        <>
          {!online && <Notice tone="warning" message="You are offline. An import needs the server." />}
          <FileChoice kind={kind} onKind={setKind} />
        </>
      )}
    </Screen>
  );
}
