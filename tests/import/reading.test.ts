import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { barcode, code, wholeNumber } from '@/lib/warehouse/import/cells';
import { readDay } from '@/lib/warehouse/import/dates';
import { COLUMNS } from '@/lib/warehouse/import/kinds';
import { readSheet } from '@/lib/warehouse/import/sheet';

function read(file: string | Buffer) {
  const { rows } = readSheet(Buffer.from(file), COLUMNS.products);
  return rows.map(({ cell }) => [cell('sku'), cell('name'), cell('pack size')]);
}

const SAVED = {
  clean: 'sku,name,pack size\n0017,"Bolt, M8",10\nB2,Café,\n',
  semicolons: 'sku;name;pack size\n0017;Bolt, M8;10\nB2;Café;\n',
  tabs: 'sku\tname\tpack size\n0017\tBolt, M8\t10\nB2\tCafé\t\n',
  'a byte-order mark and Windows line ends': '\ufeff"sku",name,pack size\r\n0017,"Bolt, M8",10\r\nB2,Café,\r\n',
  'mixed line ends, and none at the end': 'sku,name,pack size\r0017,"Bolt, M8",10\r\nB2,Café,',
  'headers in another case and order': 'Pack_Size,NAME, Sku \n10,"Bolt, M8",0017\n,Café,B2\n',
  "another system's headers": 'Item code,Description,Pack size\n0017,"Bolt, M8",10\nB2,Café,\n',
  'a title row with the other separator':
    'sep=;\nStock list, January, by name\n\nsku;name;pack size\n0017;Bolt, M8;10\nB2;Café;\n',
  'empty rows': '\n,,\nsku,name,pack size\n\n0017,"Bolt, M8",10\n , ,\nB2,Café,\n,,\n',
  'stray spaces around quotes': 'sku, name, pack size\n 0017 , "Bolt, M8" , 10\n\u00a0B2\u200b, Café ,\n',
  'a separator after each row': 'sku,name,pack size\n0017,"Bolt, M8",10,\nB2,Café,,\n',
  'short rows and decomposed accents': 'sku,name,pack size\n0017,"Bolt, M8",10\nB2,Cafe\u0301\n',
  'a repeated header': 'sku,name,pack size\n0017,"Bolt, M8",10\nSKU,Name,Pack size\nB2,Café,\n',
  'an unnamed first column': ',sku,name,pack size\n0,0017,"Bolt, M8",10\n1,B2,Café,\n',
};

describe('a file as people save it', () => {
  it.each(Object.entries(SAVED))('reads the same with %s', (_, file) => {
    expect(read(file)).toEqual([
      ['0017', 'Bolt, M8', '10'],
      ['B2', 'Café', ''],
    ]);
  });

  it('keeps any text that a spreadsheet would write, under every separator', () => {
    const cell = fc
      .string({ unit: fc.constantFrom('"', ',', ';', '\t', '|', '\n', ' ', 'é', 'x') })
      .map((text) => `${text}x`);
    fc.assert(
      fc.property(fc.array(cell, { minLength: 1 }), fc.constantFrom(',', ';', '\t', '|'), (names, delimiter) => {
        const rows = names.map((name, index) => [`00${index}`, name]);
        const file = Papa.unparse([['sku', 'name'], ...rows], { delimiter });
        expect(read(file)).toEqual(rows.map(([sku, name]) => [sku, name!.trim(), '']));
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it.each([
    ['', 'The file is empty.'],
    ['sku,name\n', 'Row 1: There are no rows'],
    ['Title\nsku,nmae\nA,B', 'Row 2: There is no column "name"'],
    ['sku,name,SKU\nA,B,C', 'Row 1: Two columns are named "sku"'],
    ['sku,name,unit\nA,"Two\nlines",\nB,Bolt, zinc,', 'Row 3: It has more cells'],
    ['sku,name\nA,"Bolt\nB,Nut', 'Row 2: A quotation mark is not closed'],
    ['sku,name\nA,Bolt\nTotal,1', 'Row 3: "Total" looks like a note or a total'],
    [Buffer.from('sku;name\nA;"Two\nlines"\n\nB;Café\n', 'latin1'), 'Row 4: This is not UTF-8'],
    [Buffer.from('sku,name\nA,Bolt', 'utf16le'), 'Row 1: This is not UTF-8'],
  ])('refuses %j, naming the row and the cause', (file, message) => {
    expect(() => read(file)).toThrow(message);
  });

  it('names each column that it leaves out, also one with no name', () => {
    const { ignoredColumns } = readSheet(Buffer.from('sku,,,Colour,name\nA,,501,red,Bolt'), COLUMNS.products);
    expect(ignoredColumns).toEqual(['column 3', 'Colour']);
  });

  it('takes 100,000 rows, and not one more', () => {
    const file = `sku,name\n${'A,B\n'.repeat(100_000)}`;
    expect(read(file)).toHaveLength(100_000);
    expect(() => read(`${file}A,B`)).toThrow('more than 100,000 rows');
  });
});

describe('a cell', () => {
  it.each(['0017', '="0017"', "'0017"])('%s is the code 0017', (text) => {
    expect(code(text)).toBe('0017');
  });

  it.each(['5.01E+12', '5,01E+12', '5E+12', '5.01235e12', '5012345678900.0', '5,012,345,678,900', '01-Mar', '```'])(
    '%s is refused as a barcode, and not stored',
    (text) => {
      expect(() => barcode(text)).toThrow(text);
    },
  );

  it.each(['1200', '01200', '1200.0', '1200,00', '1 200', '1\u202f200', "1'200", '1,200.00', '1.200,00'])(
    '%s is 1200 units',
    (text) => {
      expect(wholeNumber(text)).toBe(1200);
    },
  );

  it.each(['1,200', '1.200', '25.000', '2.5', '-1', '1.2E+03', '12 pcs', '1,20,0', '0x10'])(
    '%s is refused as a quantity',
    (text) => {
      expect(() => wholeNumber(text)).toThrow(text);
    },
  );

  it.each([
    '2030-06-30',
    '2030/6/30',
    '20300630',
    '30.06.2030',
    '6/30/2030',
    '30-Jun-2030',
    'June 30, 2030',
    '2030-06-30 00:00:00',
  ])('%s is 30 June 2030', (text) => {
    expect(readDay(text)).toBe('2030-06-30');
  });

  it.each(['03/04/2030', '30/06/30', '47664', '2030-02-30', '06/2030', '2030-06-29T23:00:00Z'])(
    '%s is refused as a date',
    (text) => {
      expect(() => readDay(text)).toThrow(text);
    },
  );

  it('is read as a date in the order that the person gives, and in no other', () => {
    expect(readDay('03/04/2030', 'day-first')).toBe('2030-04-03');
    expect(readDay('03/04/2030', 'month-first')).toBe('2030-03-04');
    expect(() => readDay('30/06/2030', 'month-first')).toThrow('read month first');
  });
});
