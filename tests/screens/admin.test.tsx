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
