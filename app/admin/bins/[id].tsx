import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';

import { BarcodeField } from '@/components/admin/barcode-field';
import { CatalogueForm } from '@/components/admin/catalogue-form';
import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { FormSegmented, FormSwitch, FormText } from '@/components/form-fields';
import { openBin } from '@/components/links';
import { Notice } from '@/components/notice';
import { openLabels } from '@/components/printing/open-labels';
import { FIELDS } from '@/lib/warehouse/fields';
import { isSystemBin } from '@/lib/warehouse/founding';

const KINDS = [
  { value: 'storage', label: 'Storage' },
  { value: 'receiving', label: 'Receiving' },
  { value: 'tote', label: 'Tote' },
  { value: 'dispatch', label: 'Dispatch' },
];

const schema = FIELDS.bins
  .extend({ barcode: FIELDS.products.shape.barcode })
  .transform((bin) => ({ ...bin, barcode: bin.barcode ?? bin.code }));

export default function BinScreen(): ReactNode {
  return (
    <CatalogueForm
      table="bins"
      schema={schema}
      nameOf={({ code }) => code}
      valuesOf={(bin, last) => ({
        code: bin?.code ?? '',
        // Shown also where it equals the code, so that renaming a bin leaves the label on its shelf good.
        barcode: bin?.barcode ?? '',
        zone: (bin ?? last)?.zone ?? '',
        kind: bin?.kind ?? 'storage',
        active: bin?.active ?? true,
      })}
    >
      {(control, bin) => {
        const isSystem = bin !== undefined && isSystemBin(bin.id);
        return (
          <>
            {isSystem && <Notice message="This is a system bin. It keeps its code, and stays active." />}
            <Columns>
              <FormText
                control={control}
                name="code"
                label="Bin code"
                placeholder="A-01-03"
                autoCapitalize="characters"
                scans="keep"
                editable={!isSystem}
              />
              <FormText control={control} name="zone" label="Zone" placeholder="Optional" />
            </Columns>
            <BarcodeField
              control={control}
              name="barcode"
              label="Barcode"
              placeholder="Same as the code"
              hint="If the shelf has a label already, scan it."
            />
            {!isSystem && (
              <FormSegmented
                control={control}
                name="kind"
                label="Kind"
                options={KINDS}
                hint="Packs are put away in storage bins only."
              />
            )}
            {bin && !isSystem && (
              <FormSwitch
                control={control}
                name="active"
                label="Active"
                hint="Only an empty bin can be made inactive."
              />
            )}
            {bin && (
              <Columns minWidth={200}>
                <Button
                  compact
                  kind="secondary"
                  icon={Printer}
                  label="Print its label"
                  onPress={() => openLabels({ binIds: [bin.id] })}
                />
                <Button compact kind="secondary" label="Stock and history" onPress={() => openBin(bin.id)} />
              </Columns>
            )}
          </>
        );
      }}
    </CatalogueForm>
  );
}
