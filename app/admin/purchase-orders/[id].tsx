import type { ReactNode } from 'react';

import { OrderForm } from '@/components/admin/order-form';
import { Columns } from '@/components/columns';
import { FormSwitch, FormText } from '@/components/form-fields';
import { savePurchaseOrder } from '@/lib/warehouse/actions/orders';
import { FIELDS } from '@/lib/warehouse/fields';

export default function PurchaseOrderScreen(): ReactNode {
  return (
    <OrderForm
      table="purchaseOrders"
      schema={FIELDS.purchaseOrders}
      firstNumber="PO-1001"
      save={savePurchaseOrder}
      valuesOf={(number, order) => ({
        number,
        supplier: order?.supplier ?? '',
        allowOverReceipt: order?.allowOverReceipt ?? false,
      })}
    >
      {(control, editable) => (
        <>
          <Columns minWidth={240}>
            <FormText
              control={control}
              name="number"
              label="Order number"
              autoCapitalize="characters"
              editable={editable}
            />
            <FormText control={control} name="supplier" label="Supplier" autoCapitalize="words" editable={editable} />
          </Columns>
          <FormSwitch
            control={control}
            name="allowOverReceipt"
            label="Allow over-receipt"
            hint="Up to 10% more on each line."
            disabled={!editable}
          />
        </>
      )}
    </OrderForm>
  );
}
