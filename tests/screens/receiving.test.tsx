import { fireEvent } from '@testing-library/react-native';

import { phonePrinting, resetPhonePrinting } from '@/tests/support/phone-printing';
import {
  expectSync,
  openApp,
  pass,
  phoneParts,
  press,
  scan,
  screen,
  showCamera,
  type,
  waitFor,
} from '@/tests/support/screens';
import { StandInServer } from '@/tests/support/stand-in-server';

jest.mock('expo-print', () => require('@/tests/support/phone-printing').expoPrint);
jest.mock('expo-sharing', () => require('@/tests/support/phone-printing').expoSharing);
jest.mock('expo-file-system', () => require('@/tests/support/phone-printing').expoFileSystem);

const CARTON = '19501101530000';

let server: StandInServer;
let order;

beforeEach(() => {
  resetPhonePrinting();
  server = new StandInServer();
  const { office } = server;
  const bolts = office.product('BOLT-M8', { cartonBarcode: CARTON });
  order = office.purchaseOrder('PO-7', [
    [bolts, 25],
    [office.product('NUT-M8', { packSize: 50 }), 100],
  ]);
});

const packs = () => server.records.all('packs');
const expectPacks = (quantities: number[]) => waitFor(() => expect(packs().map(({ qty }) => qty)).toEqual(quantities));
const openOrder = () => openApp(server, { path: `/receive/${order.id}` });

test('offline, a line becomes three packs and one print job, with the screen kept awake', async () => {
  await openApp(server, { path: '/labels/size' });
  await press('Use this size');
  await press('Back');
  server.setReachable(false);

  await press('Receive');
  await press(/PO-7/);
  await press(/BOLT-M8/);
  await type('Pack size', '10');
  await screen.findByText('3 packs: 2 × 10 + 1 × 5');
  expect(phoneParts.keptAwake).toBe(1);
  await press('Receive and print');
  await press('Done');
  expect(packs()).toEqual([]);

  server.setReachable(true);
  await expectPacks([10, 10, 5]);
  expect(phonePrinting.printed.map(({ html }) => html.match(/PK[0-9A-Z]{10}/g))).toEqual([
    packs().map(({ barcode }) => barcode),
  ]);
});

test('a quantity of 0, -1, 2.5 or "abc" vibrates, says why, and books nothing', async () => {
  await openOrder();
  await press(/NUT-M8/);
  for (const [tries, bad] of ['0', '-1', '2.5', 'abc'].entries()) {
    await type('Quantity received', bad);
    await press('Receive and print');
    await screen.findByText('Quantity received must be a whole number, 1 or more.');
    expect(phoneParts.vibrations).toBe(tries + 1);
    await pass(500);
  }
  await type('Quantity received', '101');
  await screen.findByText(/At most 100 more of NUT-M8/);
  expect(screen.getByRole('button', { name: 'Receive and print' })).toBeDisabled();
  await pass(5000);
  expect(packs()).toEqual([]);
});

test('a carton code from a handheld scanner or the camera fills in the line', async () => {
  await openOrder();
  await scan(`]C101${CARTON}1735063010L-1\u001d3010`);
  await screen.findByText('3 packs: 2 × 10 + 1 × 5');
  await type('Quantity received', '20');
  await press('Scan a carton');
  await showCamera(`01${CARTON}305\u001d10L-2`);
  await press('Receive and print');
  await expectPacks([10, 10, 5]);
  expect(packs().map(({ lot, expiry }) => [lot, expiry])).toEqual([
    ['L-1', '2035-06-30'],
    ['L-1', '2035-06-30'],
    ['L-2', null],
  ]);
});

test('a delivery of several lines survives a restart, and books once', async () => {
  const phone = await openOrder();
  await press('NUT-M8 is in this delivery', 'checkbox');
  await press(/BOLT-M8/);
  await press('Damaged units');
  await type('Damaged units', '5');
  await type('Reason', 'Rusty');
  await type('Pack size', '20');
  await press('Add to delivery');

  await openApp(server, { phone, email: null, path: `/receive/${order.id}` });
  await press('Review delivery');
  await type('Delivery note number', 'DN 5531');
  await press('Receive and print');
  await expectPacks([20, 50, 50]);
  expect(server.records.all('receipts')).toMatchObject([
    { deliveryNote: 'DN 5531', lines: [{ qty: 20, qtyRefused: 5 }, { qty: 100 }] },
  ]);

  await openApp(server, { phone, email: null, path: `/receive/${order.id}` });
  await expectSync('Synced');
  expect(screen.queryByText('Review delivery')).toBeNull();
});

test('an admin undoes a pack, and closes the order short', async () => {
  const [pack] = server.office.receive(order, 20, 10);
  await openApp(server, { path: `/receipt/${pack.receiptId}` });
  await press('Undo packs');
  await scan(pack.barcode);
  await press('Undo 1 pack');
  await type('Reason', 'Counted twice');
  await press('Undo');
  await expectPacks([0, 10]);

  await press(/PO-7/);
  await press('Manage order');
  await press('Close short');
  // Jest's Modal hides a dialog along with the sheet that it covers. React Native's own ignores aria-hidden.
  const reason = () => screen.getByLabelText('Reason', { includeHiddenElements: true });
  fireEvent.changeText(reason(), 'Discontinued');
  await pass(300);
  fireEvent(reason(), 'submitEditing');
  await screen.findByText('PO-7 was closed short');
  await waitFor(() => expect(server.records.get('purchaseOrders', order.id)?.status).toBe('closed'));
});
