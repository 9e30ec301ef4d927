import { fireEvent } from '@testing-library/react-native';
import { drawNotePdf } from '@/lib/device/note-pdf';
import { putAway } from '@/lib/warehouse/actions/storing';
import { ORGANISATION_ID } from '@/lib/warehouse/founding';
import { LIMITS } from '@/lib/warehouse/limits';
import { manyPacks, pickOrder, SAMPLE_NOTE, shipOrder } from '@/tests/support/notes';
import { phonePrinting, resetPhonePrinting } from '@/tests/support/phone-printing';
import { expectSync, openApp, pass, press, scan, screen, type, waitFor } from '@/tests/support/screens';
import { standInPlatform } from '@/tests/support/stand-in-platform';
import { STAND_IN_URL, StandInServer } from '@/tests/support/stand-in-server';

jest.mock('expo-print', () => require('@/tests/support/phone-printing').expoPrint);
jest.mock('expo-sharing', () => require('@/tests/support/phone-printing').expoSharing);
jest.mock('expo-file-system', () => require('@/tests/support/phone-printing').expoFileSystem);
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///logo.png', mimeType: 'image/png' }] }),
}));
// A picture of 3000 × 1000 that takes one character a pixel.
jest.mock('expo-image-manipulator', () => {
  const context = ({ width, height }) => ({
    resize: context,
    renderAsync: async () => ({
      width,
      height,
      saveAsync: async () => ({ width, height, base64: 'iVBORw0KGg'.padEnd(width * height, 'A') }),
    }),
  });
  return {
    SaveFormat: { PNG: 'png', JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => context({ width: 3000, height: 1000 }) },
  };
});

let server: StandInServer;

beforeEach(() => {
  resetPhonePrinting();
  server = new StandInServer();
});

/** Here a rendered file holds its HTML, so it gets the first bytes that the server looks for. */
function phoneThatDrawsNotes() {
  const drawNote: typeof drawNotePdf = async (...note) =>
    Buffer.concat([Buffer.from('%PDF-'), await drawNotePdf(...note)]);
  return standInPlatform({ send: server.send, fixedServerUrl: STAND_IN_URL, drawNote });
}

async function dispatchOffline() {
  const picked = pickOrder(server.office, manyPacks(2));
  const phone = await openApp(server, { path: `/dispatch/${picked.order.id}`, phone: phoneThatDrawsNotes() });
  server.setReachable(false);
  await scan(...picked.packs.map(({ barcode }) => barcode));
  await press('Confirm');
  await type('Carrier', 'Own van');
  await press('Dispatch');
  await screen.findByRole('img', { name: /^Dispatch note DN/ });
  return { ...picked, phone };
}

const packsIn = (html: string) => html.match(/PK\w{10}(?=<)/g);

test('offline, a note is turned page by page, printed, and shared under its own name on the chosen paper', async () => {
  const { dispatch, packs } = shipOrder(manyPacks(40), server.office);
  await openApp(server, { path: `/shipments/${dispatch.id}/note` });
  server.setReachable(false);
  await press('Next page');
  await screen.findByRole('img', { name: /Page 2 of 2$/ });

  await press('Print');
  await waitFor(() => expect(phonePrinting.printed).toHaveLength(1));
  expect(packsIn(phonePrinting.printed[0].html)).toEqual(packs.map(({ barcode }) => barcode));
  await press(/^Paper: A4/);
  await press('Share PDF');
  await waitFor(() => expect(phonePrinting.shared).toHaveLength(1));
  expect(phonePrinting.shared[0].uri).toBe(`file:///cache/Dispatch-note-${dispatch.note.number}.pdf`);
  expect(phonePrinting.rendered).toMatchObject([
    { width: 595, height: 842 },
    { width: 612, height: 792 },
  ]);
});

test('a note made offline reaches the server after a restart and failed uploads, and opens on a second phone', async () => {
  const { phone, packs } = await dispatchOffline();
  await openApp(server, { phone, email: null });
  await expectSync('Pending 1');
  server.fail({ status: 500, path: '/files', times: 2 });
  server.setReachable(true);
  await waitFor(() => expect(server.files.size).toBe(1), { timeout: 300_000, interval: 1000 });

  await openApp(server, { path: `/shipments/${server.records.all('dispatches')[0].id}/note` });
  await press('Open stored PDF');
  await waitFor(() => expect(phonePrinting.shared).toHaveLength(1));
  expect(phonePrinting.shared[0].text).toMatch(/^%PDF-/);
  expect(packsIn(phonePrinting.shared[0].text)).toEqual(packs.map(({ barcode }) => barcode));

  server.setReachable(false);
  await press('Open stored PDF');
  await screen.findByRole('alert');
});

test('an open note turns into an unconfirmed one when the server rejects its dispatch', async () => {
  const { packs } = await dispatchOffline();
  server.setReachable(true);
  server.office.act(putAway(packs[0], server.office.records.find('binByCode', 'A-01-01')[0]));
  await server.office.push();
  await screen.findByText('Not confirmed', {}, { timeout: 300_000, interval: 1000 });
  await press('Print');
  await waitFor(() => expect(phonePrinting.printed).toHaveLength(1));
  expect(phonePrinting.printed[0].html).toContain('NOT CONFIRMED');
  expect(server.files.size).toBe(0);
});

test("a scanned note opens its shipment, which is shipped and gets the carrier's reference from the camera", async () => {
  const { dispatch } = shipOrder(SAMPLE_NOTE, server.office);
  await openApp(server, { path: '/shipments' });
  await scan(dispatch.note.number);
  await press('Mark as shipped');
  await press('Shipped');
  await press('Edit tracking');
  await press('Scan tracking reference');
  const camera = await screen.findByTestId('camera', { includeHiddenElements: true });
  fireEvent(camera, 'barcodeScanned', { type: 'code128', data: '1Z999AA10123456784' });
  await pass(500);
  await press('Save');
  await screen.findByText('Revision 2');
  await pass(2000);
  expect(server.records.get('dispatches', dispatch.id)).toMatchObject({
    status: 'shipped',
    revisions: [{ trackingRef: dispatch.trackingRef }, { trackingRef: '1Z999AA10123456784' }],
  });
});

test('with no shipments the list says where they come from', async () => {
  await openApp(server, { path: '/shipments' });
  await screen.findByText('No shipments yet');
  await press('Dispatch');
  await screen.findByRole('heading', { name: 'Dispatch' });
});

test('a large logo is shrunk until the device can keep it, and is saved with the sender', async () => {
  await openApp(server, { path: '/admin/organisation' });
  await type('Name', ' Sample Fixings Ltd ');
  await press('Choose logo');
  await screen.findByRole('img', { name: /with a logo/ });
  await press('Save');
  await pass(2000);
  const { name, address, logoId } = server.records.get('organisations', ORGANISATION_ID)!;
  expect([name, address]).toEqual(['Sample Fixings Ltd', null]);
  const logo = server.records.get('logos', logoId!)!;
  expect(logo.dataUri.length).toBeLessThanOrEqual(LIMITS.logoLength);
  expect(logo.dataUri.length).toBeGreaterThan(LIMITS.logoLength / 2);
});
