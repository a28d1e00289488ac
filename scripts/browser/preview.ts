import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { type Browser, chromium } from 'playwright-core';
import sirv from 'sirv';
import which from 'which';

import { PREVIEW_DIRECTORY } from './exportPreview';

const CHROMIUM_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
  // Skia needs WebGL, which SwiftShader provides without a GPU.
  '--use-angle=swiftshader',
  '--enable-unsafe-swiftshader',
  // Everything else is drawn faster on the CPU than through SwiftShader.
  '--disable-gpu-compositing',
  '--disable-gpu-rasterization',
  // Each new window would otherwise load a page for its address bar.
  '--disable-features=InitialWebUI,WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIReloadButton,MediaRouter,OptimizationHints,Translate',
  // Phones antialias text in greyscale and do not hint it.
  '--disable-lcd-text',
  '--font-render-hinting=none',
];

/** The exported preview on a loopback server, with a headless Chromium to open it. */
export interface Preview {
  readonly browser: Browser;
  readonly url: string;
  close(): Promise<void>;
}

export function findChromiumPath(): string {
  const command = process.env.CHROMIUM_PATH || 'chromium';
  const executablePath = which.sync(command, { nothrow: true });
  if (!executablePath) {
    throw new Error(`Chromium was not found as "${command}". Install it or set CHROMIUM_PATH.`);
  }
  return executablePath;
}

export async function startPreview(): Promise<Preview> {
  const browser = await chromium.launch({ executablePath: findChromiumPath(), args: CHROMIUM_FLAGS });
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    browser,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      await browser.close();
      server.close();
    },
  };
}
