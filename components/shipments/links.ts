import type { Href } from 'expo-router';

/** Takes a shipment's id or its note's number. */
export function shipmentHref(id: string): Href {
  return { pathname: '/shipments/[id]', params: { id } };
}

/** Also opens the note of a dispatch that the server rejected. Without a revision it shows the latest. */
export function noteHref(id: string, revision?: number): Href {
  return { pathname: '/shipments/[id]/note', params: { id, ...(revision && { revision }) } };
}
