import { barcodeKey } from '@/lib/warehouse/barcodes';
import { isSystemBin } from '@/lib/warehouse/founding';
import { LISTED, type Records } from '@/lib/warehouse/indexes';
import { refuse } from '@/lib/warehouse/refusal';
import type { Keeping } from './editing';
import { requireUnique } from './unique';

/** No code may mean two things. */
function requireOwnCode(records: Records, ownerId: string, code: string | null, field: string): void {
  if (code === null) return;
  const key = barcodeKey(code);
  const products = [...records.find('productByBarcode', key), ...records.find('productByCartonBarcode', key)];
  const bins = [...records.find('binByCode', key), ...records.find('binByBarcode', key)];
  const other = [...products, ...bins].find(({ id }) => id !== ownerId);
  if (other)
    refuse(
      'duplicate',
      `${code} already stands for ${'sku' in other ? `product ${other.sku}` : `bin ${other.code}`}.`,
      field,
    );
}

const users: Keeping<'users'> = {
  fresh: ({ at }) => ({ createdAt: at }),
  saved(booking, user, before) {
    requireUnique(booking, 'userByEmail', user, 'email', `Another user has the e-mail ${user.email}.`);
    if (before && booking.find('activeAdmins', LISTED).length === 0) {
      refuse(
        'in_use',
        'The last active administrator cannot be disabled or made staff.',
        user.active ? 'role' : 'active',
      );
    }
  },
};

const organisations: Keeping<'organisations'> = {
  saved(booking, { logoId }) {
    if (logoId !== null) booking.need('logos', logoId);
  },
};

const logos: Keeping<'logos'> = {
  fresh: () => ({}),
  saved(_booking, _logo, before) {
    if (before) refuse('in_use', 'A logo cannot be changed, as notes may show it. Add a new one.');
  },
};

const products: Keeping<'products'> = {
  fresh: () => ({ lastBinId: null }),
  saved(booking, product) {
    const { id, sku, barcode, cartonBarcode } = product;
    requireUnique(booking, 'productBySku', product, 'sku', `Another product has the SKU ${sku}.`);
    requireOwnCode(booking, id, barcode, 'barcode');
    requireOwnCode(booking, id, cartonBarcode, 'cartonBarcode');
    if (barcode && cartonBarcode && barcodeKey(barcode) === barcodeKey(cartonBarcode)) {
      refuse('duplicate', "The carton's barcode must differ from the product's own.", 'cartonBarcode');
    }
  },
};

const bins: Keeping<'bins'> = {
  fresh: () => ({}),
  saved(booking, bin, before) {
    requireOwnCode(booking, bin.id, bin.code, 'code');
    requireOwnCode(booking, bin.id, bin.barcode, 'barcode');
    if (!before) return;
    const retired = !bin.active || bin.kind !== before.kind;
    if (isSystemBin(bin.id) && (retired || bin.code !== before.code)) {
      refuse('in_use', `${before.code} is a system bin. It keeps its code and kind, and stays active.`);
    }
    if (retired && booking.find('packsByBin', bin.id).length > 0) {
      refuse('in_use', `${bin.code} holds stock. Move that to another bin first.`, bin.active ? 'kind' : 'active');
    }
  },
};

export const CATALOGUE = { users, organisations, logos, products, bins };
