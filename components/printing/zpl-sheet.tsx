import { useMemo, useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import type { Label } from '@/lib/printing/labels/label';
import { layOutLabels } from '@/lib/printing/labels/lay-out';
import type { LabelSettings, ThermalDpi } from '@/lib/printing/labels/settings';
import { textsBeyondZpl } from '@/lib/printing/zpl';
import { ResolutionChoice } from './resolution-choice';

interface Props {
  labels: Label[];
  settings: LabelSettings;
  onShareZpl: (dpi: ThermalDpi) => Promise<void>;
  onSharePdf: () => Promise<void>;
  onClose: () => void;
}

export function ZplSheet({ labels, settings, onShareZpl, onSharePdf, onClose }: Props): ReactNode {
  const [dpi, setDpi] = useState(settings.dpi);
  const [beyond] = useMemo(() => textsBeyondZpl(layOutLabels(labels, settings)), [labels, settings]);
  const footer = (
    <>
      {beyond && <Button label="Share PDF instead" onPress={onSharePdf} />}
      <Button
        kind={beyond ? 'secondary' : 'main'}
        label={beyond ? 'Share ZPL anyway' : 'Share ZPL file'}
        onPress={() => onShareZpl(dpi)}
      />
    </>
  );
  return (
    <Sheet title="Share ZPL" onClose={onClose} footer={footer}>
      {beyond ? (
        <Notice
          tone="warning"
          title="The printer’s font lacks some letters"
          message={`In ZPL, “${beyond}” would print with question marks. The PDF prints it as typed.`}
        />
      ) : (
        <Text>
          For a Zebra-class printer that the print dialog does not list. Send the file with the printer’s own app.
        </Text>
      )}
      <ResolutionChoice value={dpi} onChange={setDpi} />
    </Sheet>
  );
}
