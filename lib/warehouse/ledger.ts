import type { Movement, Pack } from './records';

interface Held {
  qty: number;
  binId: string | null;
}

/** Works out every pack's quantity and bin from the Movements alone, to check the packs against. */
export class LedgerReplay {
  private readonly packs = new Map<string, Held>();

  get size(): number {
    return this.packs.size;
  }

  /** In the order of their sequence. */
  add({ type, packId, qty, fromBinId, toBinId, refId }: Movement): void {
    const held = this.packs.get(packId) ?? { qty: 0, binId: null };
    if (type === 'receive' || (type === 'adjust' && held.binId === null)) {
      this.packs.set(packId, { qty, binId: toBinId });
    } else if (type === 'split' || type === 'adjust') {
      const left = held.qty + (type === 'split' ? -qty : qty);
      this.packs.set(packId, { qty: left, binId: left === 0 ? null : held.binId });
      if (type === 'split' && refId !== null) this.packs.set(refId, { qty, binId: fromBinId });
    } else {
      this.packs.set(packId, { qty: held.qty, binId: toBinId });
    }
  }

  mismatch(pack: Pack): string | null {
    const held = this.packs.get(pack.id);
    if (!held) return `${pack.barcode} has no Movement that made it.`;
    if (held.qty !== pack.qty) return `${pack.barcode} holds ${pack.qty}, but its Movements give ${held.qty}.`;
    if (held.binId !== pack.binId)
      return `${pack.barcode} is in bin ${pack.binId}, but its Movements give ${held.binId}.`;
    return null;
  }
}
