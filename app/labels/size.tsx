import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/button';
import { Chips } from '@/components/choices';
import { Columns } from '@/components/columns';
import { goBack } from '@/components/header';
import { Notice } from '@/components/notice';
import { CustomSizeFields, typedSize } from '@/components/printing/custom-size-fields';
import { LabelPreview } from '@/components/printing/label-preview';
import { ResolutionChoice } from '@/components/printing/resolution-choice';
import { SheetOffset } from '@/components/printing/sheet-offset';
import { useLabelSettings } from '@/components/printing/use-label-settings';
import { usePrintJob } from '@/components/printing/use-print-job';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { printPages } from '@/lib/device/print';
import { sharePdf } from '@/lib/device/share-pdf';
import { SAMPLE_LABEL } from '@/lib/printing/labels/label';
import { layOutTestPage } from '@/lib/printing/labels/lay-out';
import { mediaOf, stockOf } from '@/lib/printing/labels/settings';
import { STOCK_IDS, type StockId } from '@/lib/printing/labels/stocks';
import type { Printout } from '@/lib/printing/page';

type Choice = StockId | 'custom';

function choices(onSheets: boolean): { value: Choice; label: string }[] {
  return STOCK_IDS.filter((id) => Boolean(stockOf(id).sheet) === onSheets).map((id) => ({
    value: id,
    label: stockOf(id).name,
  }));
}

const ROLLS = [...choices(false), { value: 'custom' as const, label: 'Custom' }];
const SHEETS = choices(true);

export default function LabelSizeScreen(): ReactNode {
  const { settings, change } = useLabelSettings();
  const saved = typeof settings.size === 'string' ? undefined : settings.size;
  const [choice, setChoice] = useState<Choice>(typeof settings.size === 'string' ? settings.size : 'custom');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(typedSize),
    mode: 'onTouched',
    defaultValues: { width: String(saved?.width ?? ''), height: String(saved?.height ?? '') },
  });
  const typed = typedSize.safeParse(useWatch({ control })).data;
  const { isDirty } = formState;
  const leave = useLeaveGuard(choice === 'custom' && isDirty);
  const { run, running, problem } = usePrintJob();

  const size = choice === 'custom' ? typed : choice;
  const media = size && mediaOf({ ...settings, size });

  function choose(next: Choice): void {
    setChoice(next);
    if (next !== 'custom') change({ size: next });
  }

  function finish(chosen: typeof settings.size): void {
    change({ size: chosen });
    leave(() => goBack('/labels'));
  }

  const testPage = (): Printout => ({
    title: 'Label test page',
    pages: layOutTestPage({ ...settings, size: size ?? settings.size }),
  });

  return (
    <Screen
      title="Label size"
      back="/labels"
      footer={
        <Button label="Use this size" onPress={choice === 'custom' ? handleSubmit(finish) : () => finish(choice)} />
      }
    >
      <Chips label="Rolls" options={ROLLS} value={choice} onChange={choose} />
      {choice === 'custom' && <CustomSizeFields control={control} />}
      <Chips label="Sheets" options={SHEETS} value={choice} onChange={choose} />
      {media && (
        <>
          <LabelPreview label={SAMPLE_LABEL} media={media} />
          <Text variant="small" center>{`${media.hint} · ${media.width} × ${media.height} mm`}</Text>
          {!stockOf(size).dpi && <ResolutionChoice value={settings.dpi} onChange={(dpi) => change({ dpi })} />}
          {media.sheet && <SheetOffset value={settings.offset} onChange={(offset) => change({ offset })} />}
          <Text variant="small">
            {media.sheet
              ? 'Print the test page on plain paper at 100%, hold it over a sheet of labels against the light, and nudge until they match.'
              : 'Print a test label at 100%, not “fit to page”, and check that nothing is cut off.'}
          </Text>
          <Notice tone="danger" message={problem} />
          <Columns minWidth={200}>
            <Button
              compact
              kind="secondary"
              label="Print test page"
              busy={running === 'print'}
              onPress={() => run('print', () => printPages(testPage()))}
            />
            <Button
              compact
              kind="secondary"
              label="Share test PDF"
              busy={running === 'pdf'}
              onPress={() => run('pdf', () => sharePdf(testPage()))}
            />
          </Columns>
        </>
      )}
    </Screen>
  );
}
