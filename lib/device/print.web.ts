import { pagesToHtml } from '@/lib/printing/html';
import type { Printout } from '@/lib/printing/page';

let lastFrame: HTMLIFrameElement | undefined;

/** Prints from a hidden frame, which stays until the next job because some browsers print after `print` returns. */
export async function printPages(printout: Printout): Promise<boolean> {
  lastFrame?.remove();
  const frame = document.createElement('iframe');
  lastFrame = frame;
  frame.title = printout.title;
  frame.tabIndex = -1;
  frame.setAttribute('aria-hidden', 'true');
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = pagesToHtml(printout);
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  if (!frame.contentWindow) throw new Error('The browser could not open its print dialog.');
  frame.contentWindow.print();
  return true;
}
