import type { ReactNode } from 'react';

import { OrderForm } from '@/components/admin/order-form';
import { Columns } from '@/components/columns';
import { FormText } from '@/components/form-fields';
import { saveSalesOrder } from '@/lib/warehouse/actions/orders';
import { FIELDS } from '@/lib/warehouse/fields';

export default function SalesOrderScreen(): ReactNode {
  return (
    <OrderForm
      table="salesOrders"
      schema={FIELDS.salesOrders}
      firstNumber="SO-1001"
      save={saveSalesOrder}
      valuesOf={(number, order) => ({
        number,
        customer: order?.customer ?? '',
        address: order?.address ?? '',
        reference: order?.reference ?? '',
      })}
    >
      {(control, editable) => (
        <>
          <Columns>
            <FormText
              control={control}
              name="number"
              label="Order number"
              autoCapitalize="characters"
              editable={editable}
            />
            <FormText control={control} name="reference" label="Reference" placeholder="Optional" editable={editable} />
          </Columns>
          <FormText control={control} name="customer" label="Customer" autoCapitalize="words" editable={editable} />
          <FormText
            control={control}
            name="address"
            label="Delivery address"
            placeholder="Optional"
            multiline
            editable={editable}
          />
        </>
      )}
    </OrderForm>
  );
}
