import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Panel } from '@/components/card';
import { Chips } from '@/components/choices';
import { Text } from '@/components/text';
import { shareFile } from '@/lib/device/share';
import { COLUMNS, IMPORT_KINDS, type ImportKind, templateOf } from '@/lib/warehouse/import/kinds';

import { KIND_WORDS } from './kind-words';

const KINDS = IMPORT_KINDS.map((kind) => ({ value: kind, label: KIND_WORDS[kind].label }));

/** What is to be imported, and what its file must hold. */
export function FileChoice({ kind, onKind }: { kind: ImportKind; onKind: (kind: ImportKind) => void }): ReactNode {
  const { required, optional } = COLUMNS[kind];
  return (
    <>
      <Chips label="What to import" options={KINDS} value={kind} onChange={onKind} />
      <Panel>
        <Text variant="label">Columns</Text>
        <Text variant="code">{required.join(', ')}</Text>
        {optional.length > 0 && <Text>Optional: {optional.join(', ')}</Text>}
        <Text variant="small">{KIND_WORDS[kind].advice}</Text>
        <Button
          compact
          kind="secondary"
          icon={FileDown}
          label="Get the template"
          onPress={() => shareFile({ name: kind, type: 'csv', content: templateOf(kind) })}
        />
      </Panel>
      <Text variant="small" center>
        Save the sheet as “CSV UTF-8”. You see a preview before anything is imported.
      </Text>
    </>
  );
}
