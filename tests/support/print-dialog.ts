import type { Page } from '@playwright/test';

/** Stands in for the browser's print dialog, from now on and after reloads. Gives the HTML of each job sent to it. */
export async function watchPrintDialog(page: Page) {
  const jobs: string[] = [];
  await page.exposeFunction('sentToPrint', (html: string) => jobs.push(html));
  function install() {
    const real = Object.getOwnPropertyDescriptor(HTMLIFrameElement.prototype, 'contentWindow')!.get!;
    Object.defineProperty(HTMLIFrameElement.prototype, 'contentWindow', {
      get() {
        const frame = real.call(this);
        if (!frame) return frame;
        frame.print = () => {
          if (globalThis.printFailure) throw new Error(globalThis.printFailure);
          globalThis.sentToPrint(frame.document.documentElement.outerHTML);
        };
        return frame;
      },
    });
  }
  await page.addInitScript(install);
  await page.evaluate(install);
  return {
    jobs,
    /** Makes printing throw, until it is called with nothing. */
    fail: (message?: string) => page.evaluate((failure) => (globalThis.printFailure = failure), message),
  };
}
