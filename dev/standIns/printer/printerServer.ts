import express from 'express';
import { launchBrowser } from '../../browser/launchBrowser';
import { startHttpServer, type HttpServer, type ListenAddress } from '../httpServer';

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
export function startPrinterServer(address: ListenAddress): Promise<HttpServer> {
  const app = express().post(
    '/:paperSize',
    express.text({ limit: '200mb' }),
    async (request, response) => {
      response.set('Access-Control-Allow-Origin', '*');
      response.type('pdf').send(await printPdf(request.body, request.params.paperSize));
    },
  );
  return startHttpServer(app, address);
}
