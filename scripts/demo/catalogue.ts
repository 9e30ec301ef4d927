export interface SampleProduct {
  sku: string;
  name: string;
  unit: string;
  packSize: number;
  /** Days until its stock expires, for products that have lots. */
  shelfLife?: number;
}

export const PRODUCTS: SampleProduct[] = [
  { sku: 'BOLT-M8', name: 'Hex bolt M8 × 40, zinc', unit: 'pcs', packSize: 100 },
  { sku: 'NUT-M8', name: 'Lock nut M8, stainless', unit: 'pcs', packSize: 200 },
  { sku: 'WASH-M8', name: 'Flat washer M8', unit: 'pcs', packSize: 500 },
  { sku: 'SCREW-4X40', name: 'Wood screw 4 × 40, box of 200', unit: 'boxes', packSize: 20 },
  { sku: 'HINGE-75', name: 'Butt hinge 75 mm, brass', unit: 'pairs', packSize: 25 },
  { sku: 'PIPE-TEE-34', name: 'Copper tee 3/4"', unit: 'pcs', packSize: 50 },
  { sku: 'VALVE-15', name: 'Ball valve 15 mm', unit: 'pcs', packSize: 10 },
  { sku: 'CABLE-25', name: 'Twin and earth cable 2.5 mm², 50 m', unit: 'reels', packSize: 4 },
  { sku: 'LED-GU10', name: 'LED lamp GU10, warm white', unit: 'pcs', packSize: 50 },
  { sku: 'TAPE-48', name: 'Packing tape 48 mm, clear', unit: 'rolls', packSize: 36 },
  { sku: 'GLOVE-L', name: 'Nitrile gloves, large', unit: 'boxes', packSize: 10, shelfLife: 900 },
  { sku: 'SEAL-310', name: 'Silicone sealant 310 ml, white', unit: 'tubes', packSize: 12, shelfLife: 400 },
  { sku: 'GLUE-PU', name: 'Polyurethane wood glue 750 g', unit: 'bottles', packSize: 6, shelfLife: 240 },
  { sku: 'PAINT-5L', name: 'Masonry paint 5 l, magnolia', unit: 'tins', packSize: 4, shelfLife: 700 },
];

export const SUPPLIERS = [
  'Northfield Fasteners',
  'Harbour Plumbing Supplies',
  'Brightline Electrical',
  'Oakvale Coatings',
];

export const CUSTOMERS = [
  { customer: 'Riverside Builders', address: 'Site office, 14 Mill Lane\nRiverside' },
  { customer: 'Hilltop Joinery', address: 'Unit 7, Quarry Road Estate\nHilltop' },
  { customer: 'Eastgate Facilities', address: 'Goods In, 220 Station Road\nEastgate' },
  { customer: 'Lakeview Hardware', address: '3 Market Square\nLakeview' },
];

export const CARRIERS = ['Own van', 'Parcel courier', 'Pallet network'];

/** An EAN-13 in the range that is kept for a business's own use, so that it is no real product's. */
export function inHouseBarcode(serial: number): string {
  const digits = `200${String(serial).padStart(9, '0')}`;
  const sum = Array.from(digits).reduce((total, digit, place) => total + Number(digit) * (place % 2 ? 3 : 1), 0);
  return digits + ((10 - (sum % 10)) % 10);
}
