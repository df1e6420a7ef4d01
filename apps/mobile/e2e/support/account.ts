import type { Page } from '@playwright/test';

import { getButton } from './app';

/** Gives `page` a platform authenticator that verifies its user without a prompt. */
export async function addVirtualAuthenticator(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Chooses `file` in the open photo sheet. */
export async function chooseFromLibrary(page: Page, file: TestFile): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles(file);
}

/** Draws a 3000 x 2000 JPEG of a figure, with the grain that makes a camera's files large. */
export async function drawPhoto(page: Page): Promise<TestFile> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 2000 });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    for (let index = 0; index < 60_000; index++) {
      context.fillStyle = `hsl(150 45% ${20 + ((index * index) % 37)}%)`;
      context.fillRect((index % 300) * 10, Math.floor(index / 300) * 10, 10, 10);
    }
    context.fillStyle = '#1F4E9C';
    context.fill(new Path2D('M800 2000 a700 700 0 0 1 1400 0'));
    context.fillStyle = '#C68B59';
    context.fill(new Path2D('M1100 850 a400 450 0 0 1 800 0 a400 450 0 0 1 -800 0'));
    return canvas.toDataURL('image/jpeg', 0.95);
  });
  return createFile('photo.jpg', 'image/jpeg', dataUrl);
}

/** Draws a crest on a transparent 1600 x 1600 PNG. */
export async function drawLogo(page: Page): Promise<TestFile> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 1600 });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.fillStyle = '#1F6FD0';
    context.fill(new Path2D('M300 250 H1300 V850 Q1300 1250 800 1450 Q300 1250 300 850 Z'));
    context.fillStyle = '#FFFFFF';
    context.fill(new Path2D('M300 600 L800 850 L1300 600 V800 L800 1050 L300 800 Z'));
    return canvas.toDataURL('image/png');
  });
  return createFile('logo.png', 'image/png', dataUrl);
}

function createFile(name: string, mimeType: string, dataUrl: string): TestFile {
  return { name, mimeType, buffer: Buffer.from(dataUrl.split(',')[1] ?? '', 'base64') };
}
