import type { ReactNode } from 'react';
import { z } from 'zod';

import { BarcodeField } from '@/components/admin/barcode-field';
import { CatalogueForm } from '@/components/admin/catalogue-form';
import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { FormNumber, FormScan, FormSwitch, FormText } from '@/components/form-fields';
import { openProduct } from '@/components/links';
import { FIELDS, typedNumber } from '@/lib/warehouse/fields';
import { USUAL_UNIT } from '@/lib/warehouse/import/kinds';

const schema = FIELDS.products.extend({
  packSize: z
    .string()
    .transform((text) => (text.trim() ? typedNumber(text) : null))
    .pipe(FIELDS.products.shape.packSize),
});

export default function ProductScreen(): ReactNode {
  return (
    <CatalogueForm
      table="products"
      schema={schema}
      nameOf={({ sku }) => sku}
      valuesOf={(product, last) => ({
        sku: product?.sku ?? '',
        name: product?.name ?? '',
        barcode: product?.barcode ?? '',
        cartonBarcode: product?.cartonBarcode ?? '',
        unit: (product ?? last)?.unit ?? USUAL_UNIT,
        packSize: String(product?.packSize ?? ''),
        active: product?.active ?? true,
      })}
    >
      {(control, product) => (
        <>
          <FormText control={control} name="sku" label="SKU" autoCapitalize="characters" scans="keep" />
          <FormText control={control} name="name" label="Name" />
          <Columns>
            <FormText control={control} name="unit" label="Unit" autoCapitalize="none" />
            <FormNumber control={control} name="packSize" label="Pack size" placeholder="Optional" />
          </Columns>
          <Columns minWidth={280}>
            <BarcodeField control={control} name="barcode" label="Barcode" placeholder="Optional" />
            <FormScan control={control} name="cartonBarcode" label="Carton barcode" placeholder="Optional" />
          </Columns>
          {product && (
            <>
              <FormSwitch
                control={control}
                name="active"
                label="Active"
                hint="An inactive product keeps its stock, and goes on no new order line."
              />
              <Button compact kind="secondary" label="Stock and history" onPress={() => openProduct(product.id)} />
            </>
          )}
        </>
      )}
    </CatalogueForm>
  );
}
