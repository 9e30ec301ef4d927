import type { Page } from '@playwright/test';

export const pngBytes = (dataUri: string) => Buffer.from(dataUri.split(',')[1]!, 'base64');

/** A logo on a transparent ground, drawn by the browser. */
export function drawLogo(page: Page, scale = 1) {
  return page.evaluate((by) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 600 * by, height: 200 * by });
    const pen = canvas.getContext('2d')!;
    pen.scale(by, by);
    pen.fillStyle = '#C2410C';
    pen.fill(new Path2D('M82 6l82 47v94l-82 47-82-47V53z M82 62a38 38 0 1 0 .01 0z'), 'evenodd');
    Object.assign(pen, { font: 'bold 46px sans-serif', letterSpacing: '25px' }).fillText('FIXINGS', 194, 162);
    Object.assign(pen, { font: 'bold 88px sans-serif', letterSpacing: '0px', fillStyle: '#1F2937' });
    pen.fillText('SAMPLE', 190, 102);
    return { dataUri: canvas.toDataURL(), width: canvas.width, height: canvas.height };
  }, scale);
}

/** Noise, which no format can compress. */
export function drawNoise(page: Page, width: number, height: number) {
  return page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const noise = new ImageData(size.width, size.height);
      for (let at = 0; at < noise.data.length; at += 65536) crypto.getRandomValues(noise.data.subarray(at, at + 65536));
      canvas.getContext('2d')!.putImageData(noise, 0, 0);
      return canvas.toDataURL();
    },
    { width, height },
  );
}
