import { keysOf } from '@/lib/store/pages';
import { soLinesOf } from '@/lib/warehouse/lookups';

import { openApp, pass, press, scan, screen, type } from '../support/screens';
import { StandInServer } from '../support/stand-in-server';

test('a product is created with a scanned barcode', async () => {
  const server = new StandInServer();
  await openApp(server, { path: '/admin/products/new' });
  await scan('5012345678900');
  await type('SKU', '0017');
  await type('Name', 'Hex bolt');
  await press('Save');
  await pass(1000);
  expect(server.records.all('products')).toMatchObject([{ sku: '0017', barcode: '5012345678900', packSize: null }]);
});

test('a sales order takes a scanned product and its quantity', async () => {
  const server = new StandInServer();
  const bolt = server.office.product('BOLT-M8', { barcode: '5012345678900' });
  await openApp(server, { path: '/admin/sales-orders/new' });
  await scan(bolt.barcode!);
  await type('Quantity', '4', { submit: true });
  await type('Customer', 'Sample Customer');
  await press('Save');
  await pass(1000);
  const [order] = server.records.all('salesOrders');
  expect(soLinesOf(server.records, order!.id)).toMatchObject([{ productId: bolt.id, qtyOrdered: 4 }]);
});

test('a count that a pick overtook is refused once, and not booked on top of it', async () => {
  const server = new StandInServer();
  const { office } = server;
  const bolt = office.product('BOLT-M8');
  const [pack] = office.stock(bolt, office.bin('A-01'), 10);
  await openApp(server, { path: `/admin/adjust?packId=${pack!.id}` });
  await type('Counted quantity', '9');
  await type('Reason', 'Recount');
  office.pick(office.salesOrder('SO-1', [[bolt, 4]]), pack!, 4);
  await office.push();
  await pass(1000);
  await press('Adjust stock');
  await screen.findByText(/was changed by another scan first/);
  await type('Counted quantity', '5');
  await press('Adjust stock');
  await pass(1000);
  expect(server.records.all('movements').filter(({ type }) => type === 'adjust')).toMatchObject([{ qty: -1 }]);
});

test('an order form that opens as the app starts does not offer the number of a closed order', async () => {
  const server = new StandInServer();
  const { office } = server;
  office.receive(office.purchaseOrder('PO-9000', [[office.product('BOLT-M8'), 5]]), 5);
  const phone = await openApp(server);
  await pass(2000);
  const get = phone.storage.get.bind(phone.storage);
  const [manifest] = await get(['manifest']);
  const history = JSON.parse(manifest!).history.flatMap(keysOf);
  phone.storage.get = async (keys) => {
    if (history.includes(keys[0])) await new Promise((resolve) => setTimeout(resolve, 3000));
    return get(keys);
  };

  await openApp(server, { phone, email: null, path: '/admin/purchase-orders/new' });
  await pass(3000);
  expect(screen.getByLabelText('Order number').props.value).toBe('PO-9001');
});
