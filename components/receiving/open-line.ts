import { router } from 'expo-router';
import { create } from 'zustand';

import type { Carton } from '@/lib/warehouse/resolve-barcode';

/** Carries a scanned carton to its line's form. A lot may hold characters that do not survive a route's parameters. */
export const useCartonHandover = create<{ carton?: Carton }>(() => ({}));

/** A line that was `ticked` joins a delivery of several lines, and is not booked by itself. */
export function openLine(poLineId: string, { carton, ticked }: { carton?: Carton; ticked?: boolean } = {}): void {
  useCartonHandover.setState({ carton });
  router.navigate(`/receive/line/${poLineId}${ticked ? '?ticked=1' : ''}`);
}
