import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { launchBrowser } from '../../browser/launchBrowser';

export interface PrinterServer {
  url: string;
  stop(): Promise<void>;
}

/** Prints with Chromium, the engine of Android's web view. The page runs no script and loads nothing. */
export async function printPdf(html: string, paperSize: string): Promise<Buffer> {
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ format: paperSize });
  } finally {
    await browser.close();
  }
}

/** Stands in for expo-print in the browser preview: `POST /<paperSize>` turns HTML into a PDF. */
export async function startPrinterServer(address: {
  host: string;
  port: number;
}): Promise<PrinterServer> {
  const server = express()
    .post('/:paperSize', express.text({ limit: '200mb' }), async (request, response) => {
      response.set('Access-Control-Allow-Origin', '*');
      response.type('pdf').send(await printPdf(request.body, request.params.paperSize));
    })
    .listen(address.port, address.host);
  await once(server, 'listening');
  return {
    url: `http://${address.host}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
