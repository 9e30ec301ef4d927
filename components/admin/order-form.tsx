import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { goBack } from '@/components/header';
import { ListScreen } from '@/components/list-screen';
import { MissingRecord } from '@/components/missing-record';
import { Notice } from '@/components/notice';
import { SearchPill } from '@/components/search-pill';
import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { toast } from '@/components/toast';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { useFetched } from '@/lib/live/older-records';
import { currentRecords, useHistoryLoaded, useRecord } from '@/lib/live/records';
import type { LineFields } from '@/lib/warehouse/actions/orders';
import type { Action } from '@/lib/warehouse/actions/scene';
import type { Fields } from '@/lib/warehouse/fields';
import { nextOrderNumber } from '@/lib/warehouse/queries/order-numbers';
import { isLocked, type LineOf, linesOf, type OrderTable } from '@/lib/warehouse/queries/orders';
import type { Tables } from '@/lib/warehouse/records';
import { counted } from '@/lib/warehouse/wording';

import { LISTS, missingFrom, NEW } from './lists';
import { OrderStanding } from './order-standing';
import { useAdminForm } from './use-admin-form';
import { FEW_LINES, useOrderLines } from './use-order-lines';

type Props<T extends OrderTable, Typed extends FieldValues> = {
  table: T;
  schema: z.ZodType<Fields<T>, Typed>;
  /** Suggested while there is no order to count on from. */
  firstNumber: string;
  valuesOf: (number: string, order: Tables[T] | undefined) => NoInfer<Typed>;
  save: (
    fields: Fields<T> & { lines: LineFields[] },
    before?: { order: Tables[T]; lines: LineOf<T>[] },
  ) => Action<string>;
  children: (control: Control<Typed, unknown, Fields<T>>, editable: boolean) => ReactNode;
};

/** The screen that creates or edits the purchase or sales order that the route names. */
export function OrderForm<T extends OrderTable, Typed extends FieldValues>(props: Props<T, Typed>): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { table } = props;
  const fetched = useFetched(table, id === NEW ? null : id);
  const order = useRecord(table, id);
  // A form stays when its order is deleted under it, so that it can leave in its own time.
  const [opened, setOpened] = useState(NEW);
  if (order && opened !== id) setOpened(id);
  // The next number also has to pass those of finished orders.
  const historyLoaded = useHistoryLoaded();
  if (id === NEW && !historyLoaded) return <MissingRecord {...missingFrom(table)} loading />;
  return id === opened || id === NEW ? (
    <Form key={id} {...props} order={order} />
  ) : (
    <MissingRecord {...missingFrom(table)} {...fetched} />
  );
}

function Form<T extends OrderTable, Typed extends FieldValues>(
  props: Props<T, Typed> & { order?: Tables[T] },
): ReactNode {
  const { table, order, children } = props;
  const { formTitle, path } = LISTS[table];
  // Changes are measured against the order as it was shown, so a colleague's later ones are not undone.
  const [before] = useState(() => order && { order, lines: linesOf(currentRecords(), order) as LineOf<T>[] });
  const [start] = useState(() => ({
    values: props.valuesOf(order?.number ?? nextOrderNumber(currentRecords().all(table), props.firstNumber), order),
    lines: before?.lines ?? [],
  }));
  const gone = before !== undefined && order === undefined;
  const locked = gone || isLocked(order);
  const form = useAdminForm(props.schema, start.values);
  const editor = useOrderLines(start.lines, locked);
  const leave = useLeaveGuard((form.formState.isDirty || editor.changed) && !locked);
  // What was said of one set of lines does not hold for the next.
  const [triedLines, setTriedLines] = useState(editor.lines);
  const close = (): void => leave(() => goBack(path));

  async function save(): Promise<void> {
    setTriedLines(editor.lines);
    const saved = await form.save((fields) => props.save({ ...fields, lines: editor.lines }, before));
    if (!saved) return;
    toast(`${saved.fields.number} saved`);
    close();
  }

  if (gone) return <MissingRecord {...missingFrom(table)} />;
  return (
    <ListScreen
      title={formTitle}
      back={path}
      sync
      items={editor.shown}
      keyOf={(line) => line.id ?? line.productId}
      renderItem={editor.card}
      empty={
        <Text tone="neutral" center>
          {editor.search ? 'No line matches.' : 'Add the first product, or scan its barcode.'}
        </Text>
      }
      header={
        <>
          {order && <OrderStanding order={order} onDeleted={close} />}
          {children(form.control, !locked)}
          <SectionHeading title="Lines" note={counted(editor.lines.length, 'line')} />
          {editor.lines.length > FEW_LINES && (
            <SearchPill label="Search the lines" value={editor.search} onChange={editor.setSearch} />
          )}
          {editor.overlays}
        </>
      }
      footer={
        !locked && (
          <>
            <Notice tone="danger" message={triedLines === editor.lines ? form.problem : null} />
            <Columns>
              <Button kind="secondary" icon={Plus} label="Line" name="Add a line" onPress={editor.chooseProduct} />
              <Button label="Save" onPress={save} />
            </Columns>
          </>
        )
      }
    />
  );
}
