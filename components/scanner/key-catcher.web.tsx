import { BURST_GAP_MS, isScannerSpeed, STRAY_KEY_MS } from './key-timing';
import { deliverScan, type FieldScans, isAnyoneListening, watchesForScans } from './listeners';

type Field = HTMLInputElement | HTMLTextAreaElement;
type Burst = { text: string; began: number; last: number; field: Field | null; before: string };

let burst: Burst | null = null;

function characterOf(event: KeyboardEvent): string | null {
  // Scanners send GS1's group separator as Ctrl+].
  if (event.ctrlKey && event.key === ']') return '\u001d';
  const shortcut = event.metaKey || (event.ctrlKey && !event.altKey);
  return event.key?.length === 1 && !shortcut && !event.repeat ? event.key : null;
}

function putBack(field: Field, text: string): void {
  // React notices a new value only when it is set through the prototype.
  Reflect.set(Object.getPrototypeOf(field), 'value', text, field);
  field.dispatchEvent(new Event('input', { bubbles: true }));
}

function swallow(event: KeyboardEvent): void {
  event.preventDefault();
  event.stopPropagation();
}

function finish({ text, began, field, before }: Burst, event: KeyboardEvent): void {
  const fast = isScannerSpeed(text.length, event.timeStamp - began);
  if (!field) {
    if (!fast && !isAnyoneListening()) return;
    swallow(event);
    return deliverScan(text);
  }
  const scans = (field.dataset.scans ?? 'never') as FieldScans;
  if (!fast || !watchesForScans(scans)) return;
  // Whatever becomes of the code, the scanner's Enter must not submit a form.
  swallow(event);
  if (scans === 'keep') return putBack(field, text);
  putBack(field, before);
  deliverScan(text);
}

function onKey(event: KeyboardEvent): void {
  const { target, timeStamp } = event;
  const field = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement ? target : null;
  if (burst && timeStamp - burst.last > (burst.field ? BURST_GAP_MS : STRAY_KEY_MS)) burst = null;

  if (event.key === 'Enter' || event.key === 'Tab') {
    const ended = burst;
    burst = null;
    if (ended) finish(ended, event);
    return;
  }
  const character = characterOf(event);
  if (character === null || (character === ' ' && !burst)) return;
  burst ??= { text: '', began: timeStamp, last: timeStamp, field, before: field?.value ?? '' };
  burst.text += character;
  burst.last = timeStamp;
  // A space in a code would press the focused button, and a field that takes the focus mid-scan would get the rest.
  if (!burst.field) swallow(event);
}

window.addEventListener('keydown', onKey, { capture: true });
window.addEventListener('pointerdown', () => burst?.field === null && (burst = null), { capture: true });

/** The browser hears keys on the window, so nothing needs to hold the focus. */
export function KeyCatcher(): null {
  return null;
}
