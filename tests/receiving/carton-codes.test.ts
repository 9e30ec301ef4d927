import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { describeScanned, resolveBarcode } from '@/lib/warehouse/resolve-barcode';
import { TestWarehouse } from '@/tests/support/warehouse';

const GS = '\u001d';
const UNIT = '09501101530003';
const CARTON = '19501101530000';

const warehouse = new TestWarehouse();
const bolts = warehouse.product('BOLT', { barcode: '9501101530003', cartonBarcode: CARTON });
const scan = (code: string) => resolveBarcode(warehouse.records, code);

describe('a GS1-128 carton code', () => {
  test.each([
    ['with its symbology prefix', `]C101${CARTON}1728063010L-42${GS}3012`],
    ['with FNC1 first', `${GS}01${CARTON}1728063010L-42${GS}3012`],
    ['with FNC1 before the prefix', `${GS}]C101${CARTON}1728063010L-42${GS}3012`],
    ['with FNC1 after the prefix', `]C1${GS}01${CARTON}1728063010L-42${GS}3012`],
    ['with a separator after every element', `01${CARTON}${GS}17280630${GS}10L-42${GS}3012${GS}`],
    ['in brackets, as printed and as browsers read it', `(01)${CARTON}(17)280630(10)L-42(30)12`],
    ['as a DataMatrix', `]d201${CARTON}3012${GS}1728063010L-42`],
    ['as contents and count', `(02)${UNIT}(15)280630(37)0012(10)L-42`],
    ['after a pallet serial number', `(00)095011010000000018(02)${UNIT}(17)280630(37)12(10)L-42`],
  ])('gives product, pack size, lot and expiry %s', (_, code) => {
    expect(scan(code)).toEqual({
      kind: 'product',
      product: bolts,
      carton: { packSize: 12, lot: 'L-42', expiry: '2028-06-30' },
    });
  });

  test('is read without any marker, and keeps the case of its lot', () => {
    expect(scan(`01${UNIT}10ab7`)).toMatchObject({
      product: bolts,
      carton: { packSize: null, lot: 'ab7', expiry: null },
    });
  });

  test.each([
    ['(17)280200', '2028-02-29'],
    ['(17)281200', '2028-12-31'],
    ['(17)280101', '2028-01-01'],
    ['(15)280101(17)280301', '2028-03-01'],
  ])('%s expires on %s', (elements, expiry) => {
    expect(scan(`(01)${UNIT}${elements}`)).toMatchObject({ carton: { expiry } });
  });

  test("does not take a pallet's count of cartons for a pack size", () => {
    expect(scan(`(02)${CARTON}(37)40(10)L1`)).toMatchObject({ product: bolts, carton: { packSize: null, lot: 'L1' } });
  });

  test('finds a product by its EAN-8', () => {
    const gum = warehouse.product('GUM', { barcode: '96385074' });
    expect(scan('(01)00000096385074(10)A')).toMatchObject({ product: gum });
  });

  test.each([
    ['(01)09501101530004(10)A', 'with a wrong check digit'],
    ['(01)0950110153000X', 'with a wrong check digit'],
    [`(01)${UNIT}(17)281301`, 'with an impossible date'],
    [`(01)${UNIT}(17)281300`, 'with an impossible date'],
    [`(01)${UNIT}(17)280015`, 'with an impossible date'],
    [`(01)${UNIT}(17)280231`, 'with an impossible date'],
    [`(01)${UNIT}(17)28061X`, 'with an impossible date'],
    [`(01)${UNIT}(30)0`, 'with an impossible count'],
    [`(01)${UNIT}(30)1e3`, 'with an impossible count'],
    [`(01)${UNIT}(10)${'L'.repeat(21)}`, 'with an impossible lot'],
    [`]C101${UNIT}172806`, 'that is cut short or garbled'],
    ['(00)095011010000000018', 'that names no product'],
    ['(01)05012345678900(10)A', "for 05012345678900, which is no product's barcode"],
  ])('%s is refused as a code %s', (code, fault) => {
    expect(describeScanned(scan(code))).toBe(`a GS1 code ${fault}`);
  });
});

describe('other codes', () => {
  test('an EAN that starts with 10 is not taken for a lot', () => {
    expect(describeScanned(scan('1012345678904'))).toBe('an unknown barcode, 1012345678904');
    const product = warehouse.product('TEN', { barcode: '1012345678904' });
    expect(scan('1012345678904')).toEqual({ kind: 'product', product });
  });

  test("the warehouse's own code wins over its reading as GS1", () => {
    const bin = warehouse.bin('A-01', { barcode: `01${UNIT}10BIN` });
    expect(scan(bin.barcode)).toEqual({ kind: 'bin', bin });
  });

  test("a scanner's symbology prefix is ignored", () => {
    const [pack] = warehouse.stock(bolts, warehouse.bin('B-01'), 5);
    expect(scan(']E09501101530003')).toMatchObject({ kind: 'product', product: { id: bolts.id } });
    expect(scan(`]I1${CARTON}`)).toMatchObject({ kind: 'product', product: { id: bolts.id } });
    expect(scan(`]C0${pack.barcode}`)).toEqual({ kind: 'pack', pack });
  });

  test('garbage is an unknown code, or a carton with sound values', () => {
    const piece = fc.oneof(
      fc.constantFrom(GS, '(17)', '(10)', '(37)', '17', '10', '30'),
      fc.stringMatching(/^\d{1,6}$/),
      fc.string({ maxLength: 3 }),
    );
    const property = fc.property(fc.constantFrom(']C101', '(01)', '01'), fc.array(piece), (start, pieces) => {
      const scanned = scan(start + CARTON + pieces.join(''));
      if (scanned.kind !== 'product') return void expect(scanned.kind).toBe('unknown');
      const { packSize, expiry } = scanned.carton!;
      expect(packSize === null || (Number.isInteger(packSize) && packSize > 0)).toBe(true);
      if (expiry) expect(new Date(expiry).toISOString().slice(0, 10)).toBe(expiry);
    });
    fc.assert(property, { seed: 128, numRuns: 2000 });
  });
});
