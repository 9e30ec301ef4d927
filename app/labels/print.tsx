import { Redirect, router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Tag from 'lucide-react-native/icons/tag';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { FieldBox, FieldFrame, FieldOpener } from '@/components/field-frame';
import { ListScreen } from '@/components/list-screen';
import { Notice } from '@/components/notice';
import { LabelActions } from '@/components/printing/label-actions';
import { ParentOffer, TooLongNotice } from '@/components/printing/label-notices';
import { LabelChoice } from '@/components/printing/label-preview';
import type { LabelRequest } from '@/components/printing/open-labels';
import { StartPosition } from '@/components/printing/start-position';
import { Stepper } from '@/components/printing/stepper';
import { useLabelOutput } from '@/components/printing/use-label-output';
import { useLabelRequest } from '@/components/printing/use-label-request';
import { useLabelSettings } from '@/components/printing/use-label-settings';
import { Text } from '@/components/text';
import { useRecords } from '@/lib/live/records';
import { countPages, fitsOn, MOST_COPIES } from '@/lib/printing/labels/lay-out';
import { mediaOf } from '@/lib/printing/labels/settings';
import { labelsPerPage } from '@/lib/printing/labels/stocks';
import { labelsOf } from '@/lib/printing/labels/subject';
import { space } from '@/lib/theme';
import { counted, figure } from '@/lib/warehouse/wording';

function Labels({ subject, printAtOnce, booked }: LabelRequest): ReactNode {
  const { settings, chosen: sizeChosen } = useLabelSettings();
  const media = useMemo(() => mediaOf(settings), [settings]);
  const { labels, parents, leftOut } = useRecords((records) => labelsOf(records, subject), [subject]);
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const [copies, setCopies] = useState(1);
  const [position, setPosition] = useState(1);
  const startAt = position <= labelsPerPage(media) ? position : 1;

  const tooLong = useMemo(() => new Set(labels.filter((label) => !fitsOn(label, media))), [labels, media]);
  const rows = useMemo(
    () => [
      ...labels.filter((label) => !tooLong.has(label)).map((label) => ({ label, chosen: ticks[label.id] ?? true })),
      ...parents.map(({ label }) => ({
        label,
        chosen: ticks[label.id] ?? false,
        caption: 'The pack that it was split from',
      })),
    ],
    [labels, parents, tooLong, ticks],
  );
  const chosen = useMemo(() => rows.filter((row) => row.chosen).map((row) => row.label), [rows]);
  const tick = useCallback((id: string, on: boolean) => setTicks((before) => ({ ...before, [id]: on })), []);
  const offered = parents.filter(({ label, outdated }) => outdated && !ticks[label.id]).map(({ label }) => label);

  const job = { labels: chosen, settings, copies, startAt };
  const output = useLabelOutput(job);
  const printsItself = useRef(printAtOnce && sizeChosen && chosen.length > 0);
  useEffect(() => {
    if (!printsItself.current) return;
    printsItself.current = false;
    void output.print();
  }, [output]);

  function addParents(): void {
    if (output.sent) for (const { id } of chosen) tick(id, false);
    for (const { id } of offered) tick(id, true);
  }

  const allChosen = chosen.length === rows.length;
  const sheets = media.sheet ? ` · ${counted(countPages(chosen.length, media, job), 'sheet')}` : '';
  const header = (
    <>
      <Notice tone="success" message={booked} />
      <Columns minWidth={140}>
        <FieldFrame label="Label size">
          <FieldBox>
            <FieldOpener
              label="Label size"
              shown={media.name}
              placeholder=""
              icon={ChevronRight}
              onPress={() => router.push('/labels/size')}
            />
          </FieldBox>
        </FieldFrame>
        <Stepper
          label="Copies"
          value={copies}
          onChange={setCopies}
          min={1}
          max={MOST_COPIES}
          less="Fewer copies"
          more="More copies"
        />
        {media.sheet && (
          <StartPosition sheet={media.sheet} value={startAt} count={chosen.length * copies} onChange={setPosition} />
        )}
      </Columns>
      <TooLongNotice labels={[...tooLong]} media={media} />
      {leftOut > 0 && <Notice message={`${figure(leftOut)} left out: empty, shipped or no longer on this device.`} />}
      <ParentOffer parents={offered} onAdd={addParents} />
      {rows.length > 1 && (
        <View style={styles.choosing}>
          <Text variant="strong" role="status" style={styles.count}>
            {`${figure(chosen.length)} of ${figure(rows.length)} chosen${sheets}`}
          </Text>
          <Button
            compact
            kind="secondary"
            label={allChosen ? 'None' : 'All'}
            name={allChosen ? 'Choose none' : 'Choose all'}
            onPress={() => setTicks(Object.fromEntries(rows.map(({ label }) => [label.id, !allChosen])))}
            style={styles.all}
          />
        </View>
      )}
    </>
  );

  return (
    <ListScreen
      title="Print labels"
      back="/labels"
      keepAwake
      header={labels.length > 0 && header}
      rowsInSight={3}
      items={rows}
      keyOf={({ label }) => label.id}
      renderItem={(row) => <LabelChoice {...row} media={media} onChoose={tick} />}
      empty={
        labels.length > 0
          ? undefined
          : {
              icon: Tag,
              title: 'No labels to print',
              message: 'These packs are empty, shipped or no longer on this device.',
            }
      }
      footer={rows.length > 0 && <LabelActions job={job} output={output} />}
    />
  );
}

export default function PrintLabelsScreen(): ReactNode {
  const request = useLabelRequest();
  return request ? <Labels {...request} /> : <Redirect href="/labels" />;
}

const styles = StyleSheet.create({
  choosing: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: -space.sm },
  count: { flex: 1, paddingLeft: space.sm },
  all: { minWidth: 84 },
});
