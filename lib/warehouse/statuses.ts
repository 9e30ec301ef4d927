import type { DispatchStatus, MovementType, Pack, PackStatus, PurchaseOrderStatus, SalesOrderStatus } from './records';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export interface Shown {
  label: string;
  tone: Tone;
}

export const PURCHASE_ORDER_STATUSES: Record<PurchaseOrderStatus, Shown> = {
  open: { label: 'Open', tone: 'info' },
  partial: { label: 'Partial', tone: 'warning' },
  closed: { label: 'Closed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export const SALES_ORDER_STATUSES: Record<SalesOrderStatus, Shown> = {
  open: { label: 'Open', tone: 'info' },
  picking: { label: 'Picking', tone: 'warning' },
  picked: { label: 'Picked', tone: 'success' },
  dispatched: { label: 'Dispatched', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

const PACK_STATUSES: Record<PackStatus, Shown> = {
  received: { label: 'Received', tone: 'warning' },
  stored: { label: 'Stored', tone: 'success' },
  picked: { label: 'Picked', tone: 'info' },
  dispatched: { label: 'Dispatched', tone: 'neutral' },
  consumed: { label: 'Consumed', tone: 'neutral' },
};

export function packStatus(pack: Pack): Shown {
  return pack.voided ? { label: 'Void', tone: 'danger' } : PACK_STATUSES[pack.status];
}

export const DISPATCH_STATUSES: Record<DispatchStatus, Shown> = {
  verified: { label: 'Verified', tone: 'warning' },
  shipped: { label: 'Shipped', tone: 'info' },
  delivered: { label: 'Delivered', tone: 'success' },
};

export const MOVEMENT_KINDS: Record<MovementType, Shown> = {
  receive: { label: 'Receive', tone: 'success' },
  putaway: { label: 'Put-away', tone: 'info' },
  move: { label: 'Move', tone: 'info' },
  pick: { label: 'Pick', tone: 'info' },
  split: { label: 'Split', tone: 'neutral' },
  dispatch: { label: 'Dispatch', tone: 'success' },
  adjust: { label: 'Adjust', tone: 'warning' },
};
