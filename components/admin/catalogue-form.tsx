import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { Button } from '@/components/button';
import { goBack } from '@/components/header';
import { MissingRecord } from '@/components/missing-record';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { toast } from '@/components/toast';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { useRecord } from '@/lib/live/records';
import { createRecord, updateRecord } from '@/lib/warehouse/actions/records';
import type { Fields } from '@/lib/warehouse/fields';
import { NOUNS } from '@/lib/warehouse/lookups';
import type { Tables } from '@/lib/warehouse/records';

import type { CatalogueTable } from './catalogue-list';
import { LISTS, missingFrom, NEW } from './lists';
import { useAdminForm } from './use-admin-form';

type Props<T extends CatalogueTable, Typed extends FieldValues> = {
  table: T;
  schema: z.ZodType<Fields<T>, Typed>;
  /** What the form starts with. `last` is what was saved just before "add another". */
  valuesOf: (record: Tables[T] | undefined, last?: Fields<T>) => NoInfer<Typed>;
  nameOf: (fields: Fields<T>) => string;
  children: (control: Control<Typed, unknown, Fields<T>>, record: Tables[T] | undefined) => ReactNode;
};

/** The screen that creates or edits the user, product or bin that the route names. */
export function CatalogueForm<T extends CatalogueTable, Typed extends FieldValues>(props: Props<T, Typed>): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { table } = props;
  const record = useRecord(table, id);
  return record || id === NEW ? (
    <Form key={id} {...props} record={record} />
  ) : (
    <MissingRecord {...missingFrom(table)} />
  );
}

function Form<T extends CatalogueTable, Typed extends FieldValues>(
  props: Props<T, Typed> & { record?: Tables[T] },
): ReactNode {
  const { table, schema, valuesOf, nameOf, children, record } = props;
  const { formTitle, path } = LISTS[table];
  // Changes are measured against the record as it was shown, so a colleague's later ones are not undone.
  const [before] = useState(record);
  const form = useAdminForm(schema, valuesOf(before));
  const leave = useLeaveGuard(form.formState.isDirty);

  async function save(then: (fields: Fields<T>) => void): Promise<void> {
    const saved = await form.save<unknown>((fields) =>
      before ? updateRecord(table, before, fields) : createRecord(table, fields),
    );
    if (!saved) return;
    toast(`${nameOf(saved.fields)} saved`);
    then(saved.fields);
  }

  return (
    <Screen
      title={before ? formTitle : `New ${NOUNS[table]}`}
      back={path}
      sync
      footer={
        <>
          <Notice tone="danger" message={form.problem} />
          <Button label="Save" onPress={() => save(() => leave(() => goBack(path)))} />
        </>
      }
    >
      {children(form.control, record)}
      {!before && (
        <Button
          kind="secondary"
          compact
          label="Save and add another"
          onPress={() => save((last) => form.reset(valuesOf(undefined, last)))}
        />
      )}
    </Screen>
  );
}
