import { randomBytes } from '@/lib/device/random';
import { useRemembered } from '@/lib/live/device-memory';
import { currentRecords, useRecords } from '@/lib/live/records';
import { newId } from '@/lib/warehouse/actions/scene';
import { type ChosenLine, chosenLines, type DeliveryDraft, deliveryDraftSchema } from '@/lib/warehouse/delivery';

const storedDraft = deliveryDraftSchema.nullable();

export interface DeliveryInHand {
  /** Null until a line is chosen. */
  draft: DeliveryDraft | null;
  chosen: ReadonlyMap<string, ChosenLine>;
  choose(line: ChosenLine, deliveryNote?: string): void;
  remove(poLineId: string): void;
  setNote(deliveryNote: string): void;
  discard(): void;
}

export function newReceiptId(): string {
  return newId({ now: Date.now, randomBytes });
}

/** The delivery that this device is putting together for an order. It outlives the screen and a restart. */
export function useDelivery(poId: string): DeliveryInHand {
  const [stored, store] = useRemembered(`work/delivery/${poId}`, storedDraft, null);
  const chosen = useRecords((records) => chosenLines(records, stored), [stored]);

  function change(edit: (lines: Map<string, ChosenLine>) => unknown, deliveryNote?: string): void {
    store((before) => {
      const lines = chosenLines(currentRecords(), before);
      const draft = before && lines.size > 0 ? before : { receiptId: newReceiptId(), deliveryNote: '' };
      edit(lines);
      if (lines.size === 0) return null;
      return { ...draft, deliveryNote: deliveryNote ?? draft.deliveryNote, lines: Array.from(lines.values()) };
    });
  }

  return {
    draft: chosen.size > 0 ? stored : null,
    chosen,
    choose: (line, deliveryNote) => change((lines) => lines.set(line.poLineId, line), deliveryNote),
    remove: (poLineId) => change((lines) => lines.delete(poLineId)),
    setNote: (deliveryNote) => store((before) => before && { ...before, deliveryNote }),
    discard: () => store(null),
  };
}
