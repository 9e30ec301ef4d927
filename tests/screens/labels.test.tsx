import { act } from '@testing-library/react-native';
import { openLabels } from '@/components/printing/open-labels';
import { phonePrinting, resetPhonePrinting } from '@/tests/support/phone-printing';
import { expectSync, openApp, pass, press, screen, waitFor } from '@/tests/support/screens';
import { StandInServer } from '@/tests/support/stand-in-server';

jest.mock('expo-print', () => require('@/tests/support/phone-printing').expoPrint);
jest.mock('expo-sharing', () => require('@/tests/support/phone-printing').expoSharing);
jest.mock('expo-file-system', () => require('@/tests/support/phone-printing').expoFileSystem);

let server: StandInServer;
let packs;

beforeEach(() => {
  resetPhonePrinting();
  server = new StandInServer();
  const { office } = server;
  packs = office.receive(office.purchaseOrder('PO/7 #2', [[office.product('BOLT-M8'), 25]]), 25, 10);
});

const codesIn = (text: string) => text.replace(/<title>.*<\/title>/, '').match(/PK[0-9A-Z]{10}/g);
const barcodes = () => packs.map(({ barcode }) => barcode);
const sentOnServer = () => packs.filter(({ id }) => server.records.get('packs', id)!.labelSentAt).length;

async function openReceiptLabels(options = {}) {
  act(() => openLabels({ receiptId: packs[0].receiptId }, options));
  await pass(1000);
}

test("printing makes a PDF of the label's size, hands it to the system dialog, and tells the other devices", async () => {
  await openApp(server);
  await openReceiptLabels();
  await press('Print 3 labels');
  await screen.findByText('3 labels sent to print');
  expect(phonePrinting.rendered).toMatchObject([{ width: 288, height: 144, margins: { top: 0, left: 0 } }]);
  expect(phonePrinting.printed.map(({ html, orientation }) => [codesIn(html), orientation])).toEqual([
    [barcodes(), 'landscape'],
  ]);
  await waitFor(() => expect(sentOnServer()).toBe(3));
});

test.each([
  [
    'cancelled on iOS',
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
    /Nothing was printed/,
  ],
  ['failed', new Error('No print service'), /Printing failed.*No print service/],
])('after a print that was %s, the labels still wait, and the PDF can be shared', async (_how, failure, message) => {
  phonePrinting.failure = failure;
  await openApp(server);
  await openReceiptLabels();
  await press('Print 3 labels');
  await screen.findByText(message);
  await pass(5000);
  expect(sentOnServer()).toBe(0);

  await press('Share PDF');
  await waitFor(() => expect(phonePrinting.shared).toHaveLength(1));
  expect(phonePrinting.shared[0]).toMatchObject({
    uri: 'file:///cache/Labels-PO-7-2.pdf',
    mimeType: 'application/pdf',
  });
  expect(codesIn(phonePrinting.shared[0].text)).toEqual(barcodes());
});

test('offline, a PDF can be shared twice, and the labels count as sent', async () => {
  await openApp(server, { path: '/labels' });
  server.setReachable(false);
  await press('Print 3 labels');
  await press('Share PDF');
  await press('Done');
  await screen.findByText('Every pack has its label');
  await expectSync('Pending 1');
  await press('Recently sent', 'radio');
  await press(/^Reprint 3/);
  await press('Share PDF');
  await waitFor(() => expect(phonePrinting.shared).toHaveLength(2));
});

test('ZPL goes to the share sheet as a named file', async () => {
  await openApp(server);
  await openReceiptLabels();
  await press('Share ZPL');
  await press('Share ZPL file');
  await waitFor(() => expect(phonePrinting.shared).toHaveLength(1));
  expect(phonePrinting.shared[0].uri).toBe('file:///cache/Labels-PO-7-2-203dpi.zpl');
  expect(codesIn(phonePrinting.shared[0].text)).toEqual(barcodes());
});

test('labels print by themselves exactly once, and only after a size was chosen', async () => {
  const phone = await openApp(server);
  await openReceiptLabels({ printAtOnce: true });
  await press(/^Label size/);
  await press('62 × 29 mm', 'radio');
  await press('Use this size');
  expect(phonePrinting.printed).toEqual([]);

  await openApp(server, { phone, email: null });
  await openReceiptLabels({ printAtOnce: true });
  await screen.findByText('3 labels sent to print');
  await press('More copies');
  await pass(5000);
  expect(phonePrinting.rendered).toMatchObject([{ width: 176, height: 82 }]);

  await openApp(server, { phone, email: null, path: '/labels/print' });
  await screen.findByRole('button', { name: 'Print 3 labels' });
  expect(phonePrinting.printed).toHaveLength(1);
});

test("once a split child's label has printed, the parent's can follow alone", async () => {
  const { office } = server;
  const nuts = office.product('NUT-M8');
  const [parent] = office.stock(nuts, office.bin('A-01'), 10);
  const child = office.pick(office.salesOrder('SO-1', [[nuts, 4]]), parent, 4);
  await openApp(server);
  act(() => openLabels({ packIds: [child.id] }));
  await press('Print 1 label');
  await press('Add its new label');
  await press('Print 1 label');
  expect(phonePrinting.printed.map(({ html }) => codesIn(html))).toEqual([[child.barcode], [parent.barcode]]);
});
