import { fireEvent, render } from '@testing-library/react-native';
import { ExpoRoot, router, Stack } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { useState } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/button';
import { Scanner } from '@/components/scanner/scanner';
import { NumberField } from '@/components/text-field';

import { pass, phoneParts, press, scan, screen, showCamera, type } from '../support/screens';

const booked = jest.fn();
let heard: string[];

/** Each scan takes a while, and adds to what the screen knew when it was handled. */
function Bench() {
  const [codes, setCodes] = useState<string[]>([]);
  const [qty, setQty] = useState('5');
  heard = codes;
  async function onScan(code: string) {
    await new Promise((resolve) => setTimeout(resolve, 50));
    if (code === 'BAD') return { ok: false, message: 'Unknown barcode' };
    if (code === 'FAULT') throw new Error('The disk is full');
    setCodes([...codes, code]);
    return { ok: true };
  }
  return (
    <>
      <Scanner prompt="Scan a pack" onScan={onScan} />
      <NumberField label="Quantity" value={qty} onChangeText={setQty} onSubmitEditing={() => booked(qty)} />
      <Button label="Book" onPress={async () => booked(qty)} />
      <Button label="Next screen" onPress={() => router.push('/other')} />
    </>
  );
}

async function openBench() {
  booked.mockClear();
  const routes = { _layout: () => <Stack />, index: Bench, other: () => null };
  render(<ExpoRoot context={getMockContext(routes)} location="/" />);
  await pass(100);
}

/** Keys into the quantity, whose "5" is selected as it is after a tap. */
async function keyIntoQuantity(text: string, msPerKey: number) {
  const field = screen.getByLabelText('Quantity');
  const select = (start, end) => fireEvent(field, 'selectionChange', { nativeEvent: { selection: { start, end } } });
  select(0, 1);
  await pass(1000);
  for (let length = 1; length <= text.length; length++) {
    // Android reports no change when a key replaces the same text.
    if (text.slice(0, length) !== field.props.value) fireEvent.changeText(field, text.slice(0, length));
    select(length, length);
    await pass(msPerKey);
  }
  fireEvent(field, 'submitEditing');
  await pass(200);
}

test('thirty camera events for one code are one scan, also while another code comes and goes', async () => {
  await openBench();
  await showCamera(...Array(30).fill('PK1'));
  expect(heard).toEqual(['PK1']);
  await showCamera(...Array(15).fill(['BIN', 'PK1']).flat());
  expect(heard).toEqual(['PK1', 'BIN']);
});

test('handheld scans that outrun the screen are all handled, in order, each after the last', async () => {
  await openBench();
  await scan('PK1', 'BIN', 'BAD', 'PK1', 'FAULT', 'PK2');
  expect(heard).toEqual(['PK1', 'BIN', 'PK1', 'PK2']);
});

test('a handheld scan may end in Tab, and a stray key long before it is no part of it', async () => {
  await openBench();
  const catcher = screen.getByTestId('key-catcher', { includeHiddenElements: true });
  fireEvent.changeText(catcher, 'x');
  await pass(5000);
  fireEvent.changeText(catcher, 'xPK1');
  fireEvent(catcher, 'blur');
  await pass(200);
  expect(heard).toEqual(['PK1']);
});

test.each([
  ['BAD', 'Unknown barcode'],
  ['FAULT', 'The disk is full'],
  ['  ', 'Scan a barcode, or type its code first.'],
])('the code "%s" vibrates and says why', async (code, reason) => {
  await openBench();
  await type('Type a code', code, { submit: true });
  expect(await screen.findByRole('alert')).toHaveTextContent(reason);
  expect(phoneParts.vibrations).toBe(1);
  expect(heard).toEqual([]);
});

test('a handheld scan into a focused quantity is a scan, and the quantity stays', async () => {
  await openBench();
  await keyIntoQuantity('5012345678900', 10);
  expect(heard).toEqual(['5012345678900']);
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('5');
  expect(booked).not.toHaveBeenCalled();
});

test('a quantity typed quickly by hand is a quantity', async () => {
  await openBench();
  await keyIntoQuantity('250', 80);
  expect(booked.mock.calls).toEqual([['250']]);
  expect(heard).toEqual([]);
});

test('a screen that is covered by another neither films nor listens', async () => {
  await openBench();
  const parts = () => screen.queryAllByTestId(/camera|key-catcher/, { includeHiddenElements: true });
  expect(parts()).toHaveLength(2);
  await press('Next screen');
  expect(parts()).toHaveLength(0);
});

test('with the camera denied, the scanner explains, opens the settings and takes typed codes', async () => {
  phoneParts.camera = 'denied';
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openBench();
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  await type('Type a code', 'PK1', { submit: true });
  expect(heard).toEqual(['PK1']);
});

test('a double tap books once, even if the first tap has already finished', async () => {
  await openBench();
  const book = screen.getByRole('button', { name: 'Book' });
  fireEvent.press(book);
  await pass(150);
  fireEvent.press(book);
  await pass(1000);
  expect(booked).toHaveBeenCalledTimes(1);
});
