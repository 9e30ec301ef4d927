import { type Href, router } from 'expo-router';

/** Takes a shipment's id or its note's number. */
export function shipmentHref(id: string): Href {
  return { pathname: '/shipments/[id]', params: { id } };
}

/** Also opens the note of a dispatch that the server rejected. Without a revision it shows the latest. */
export function noteHref(id: string, revision?: number): Href {
  return { pathname: '/shipments/[id]/note', params: { id, ...(revision && { revision }) } };
}

export function adjustHref(packId: string): Href {
  return { pathname: '/admin/adjust', params: { packId } };
}

export function openPack(id: string): void {
  router.push({ pathname: '/pack/[id]', params: { id } });
}

export function openProduct(id: string): void {
  router.push({ pathname: '/product/[id]', params: { id } });
}

export function openBin(id: string): void {
  router.push({ pathname: '/bin/[id]', params: { id } });
}

export function openShipment(id: string): void {
  router.push(shipmentHref(id));
}
