import { fireEvent, within } from '@testing-library/react-native';

import { tones } from '@/lib/theme';

import { furnish, pickedOrder } from '../support/floor';
import { expectSync, openApp, pass, phoneParts, press, scan, screen, showCamera, type } from '../support/screens';
import { StandInServer } from '../support/stand-in-server';

function setUp() {
  const server = new StandInServer();
  const { office } = server;
  const floor = furnish(office);
  return {
    server,
    office,
    floor,
    ...floor,
    open: (path: string) => openApp(server, { path, email: floor.picker.email }),
    received: () => office.receive(office.purchaseOrder('PO-1', [[floor.bolt, 10]]), 10)[0],
    booked: () => server.records.all('movements').flatMap(({ type }) => (type === 'receive' ? [] : type)),
  };
}

const see = (text: string | RegExp) => screen.findByText(text);

async function untilSynced() {
  await pass(1000);
  await expectSync('Synced');
}

describe('put-away', () => {
  test('acceptance checks 3 and 4: an inactive bin is refused with a vibration, and an active one stores the pack', async () => {
    const { server, open, received, booked, closed, shelf } = setUp();
    const pack = received();
    await open('/put-away');
    expect(phoneParts.keptAwake).toBe(1);

    await showCamera(pack.barcode, closed.barcode);
    await see(/Bin A-00-01 is inactive/);
    expect(phoneParts.vibrations).toBe(1);
    await untilSynced();
    expect(booked()).toEqual([]);

    await showCamera(...Array(30).fill(shelf.barcode));
    await see('10 × BOLT-M8 stored in A-01-03.');
    await untilSynced();
    expect(server.records.get('packs', pack.id)).toMatchObject({ status: 'stored', binId: shelf.id });
    expect(booked()).toEqual(['putaway']);
  });

  test('acceptance check 9: offline it is Pending 1, then Synced', async () => {
    const { server, open, received, booked, shelf } = setUp();
    const pack = received();
    await open('/put-away');
    server.setReachable(false);
    await scan(pack.barcode, shelf.barcode);
    await expectSync('Pending 1');
    expect(booked()).toEqual([]);

    server.setReachable(true);
    await pass(30_000);
    await expectSync('Synced');
    expect(booked()).toEqual(['putaway']);
  });

  test('acceptance check 11: with the camera denied it offers the settings, and typing works', async () => {
    const { open, received } = setUp();
    const pack = received();
    phoneParts.camera = 'denied';
    await open('/put-away');
    await see('Camera access is off');
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeEnabled();

    await type('Type a code', pack.barcode, { submit: true });
    await type('Type a code', 'a-01-03', { submit: true });
    await see('10 × BOLT-M8 stored in A-01-03.');
  });
});

describe('picking', () => {
  test('acceptance checks 5 and 6: a wrong product and a bad quantity are counted, and 4 of 10 is one split', async () => {
    const { server, office, open, booked, bolt, nut, shelf } = setUp();
    const [pack] = office.stock(bolt, shelf, 10);
    const [wrong] = office.stock(nut, shelf, 10);
    office.salesOrder('SO-1', [[bolt, 4]]);
    await open('/pick');
    await press(/SO-1/);

    await scan(shelf.barcode, wrong.barcode);
    await see('Wrong product: NUT-M8 is not on this order.');
    await see('0 of 4 pcs picked');
    await scan(pack.barcode);
    expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('4');
    await type('Quantity', '2.5', { submit: true });
    await see('Quantity must be a whole number, 1 or more.');
    expect(phoneParts.vibrations).toBe(2);

    await type('Quantity', '4');
    const pick = await screen.findByRole('button', { name: 'Pick', disabled: false });
    fireEvent.press(pick);
    fireEvent.press(pick);
    await screen.findByRole('button', { name: 'Print both labels' });
    await untilSynced();
    expect(booked()).toEqual(['split', 'pick']);
    expect(server.records.get('packs', pack.id)?.qty).toBe(6);
    expect(server.records.all('pickSessions')).toMatchObject([{ scanErrors: 2, scansAccepted: 2, linesCompleted: 1 }]);
  });

  test('the pack in hand survives a restart, and is refused if a colleague then takes from it', async () => {
    const { server, office, open, booked, bolt, shelf } = setUp();
    const [pack] = office.stock(bolt, shelf, 10);
    const path = `/pick/${office.salesOrder('SO-1', [[bolt, 4]]).id}`;
    const phone = await open(path);
    await scan(shelf.barcode, pack.barcode);

    await openApp(server, { path, phone, email: null });
    await screen.findByLabelText('Quantity');
    office.pick(office.salesOrder('SO-2', [[bolt, 9]]), pack, 9);
    await office.push();
    await untilSynced();
    await press('Pick');
    await see(/^Pack already used/);
    await untilSynced();
    expect(booked()).toEqual(['split', 'pick']);
    expect(server.records.all('rejections')).toEqual([]);
  });

  test('a pick that loses the race reopens its line, and is settled in Needs attention', async () => {
    const { server, office, open, bolt, shelf } = setUp();
    const [pack] = office.stock(bolt, shelf, 10);
    const rival = office.salesOrder('SO-2', [[bolt, 10]]);
    const phone = await open(`/pick/${office.salesOrder('SO-1', [[bolt, 10]]).id}`);
    server.setReachable(false);
    await scan(shelf.barcode, pack.barcode);
    await press('Pick');
    await see('Order picked');

    office.pick(rival, pack);
    await office.push();
    server.setReachable(true);
    await pass(30_000);
    await see('Pack already used');
    await see('0 of 10 pcs picked');
    expect(screen.queryByText('Picked 10 × BOLT-M8.')).toBeNull();

    await openApp(server, { path: '/attention', phone, email: null });
    await see('Put 10 × BOLT-M8 back in A-01-03.');
    await press('Put back');
    await press('Yes');
    await see('Nothing needs attention');
    await pass(1000);
    expect(server.records.all('rejections')).toMatchObject([{ settled: { how: 'putBack' } }]);
  });
});

test('acceptance check 7: Confirm waits for the missing pack, through a restart, and then dispatches', async () => {
  const { server, office, floor, open } = setUp();
  const { order, bolts, nuts } = pickedOrder(office, floor);
  const path = `/dispatch/${order.id}`;
  const phone = await open(path);
  await showCamera(...Array(30).fill(bolts.barcode));

  await openApp(server, { path, phone, email: null });
  await see('1 of 2 packs scanned');
  const missing = within(screen.getAllByTestId('verify-row')[0]);
  expect(missing.getByText(nuts.barcode)).toBeOnTheScreen();
  expect(missing.getByText('Missing')).toHaveStyle({ color: tones.danger.ink });
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();

  await scan(nuts.barcode, nuts.barcode);
  await see('Duplicate scan');
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  await press(`Clear ${nuts.barcode}`);
  await press('Confirm');
  await type('Carrier', 'Coastal Freight');
  await press('Dispatch');
  await screen.findByRole('button', { name: 'Share PDF' });
  await pass(1000);
  expect(server.records.all('dispatches')).toMatchObject([{ soId: order.id, carrier: 'Coastal Freight' }]);
});
