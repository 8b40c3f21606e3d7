import { viteConfig } from './viteConfig';

interface Options {
  port: number;
  /** Without one, the page uses the fake price service. */
  priceServiceUrl?: string;
}

/** Serves the app's source to a browser, through react-native-web. */
export async function serveApp({
  port,
  priceServiceUrl,
}: Options): Promise<{ url: string; close(): Promise<void> }> {
  const { createServer } = await import('vite');
  const server = await createServer({
    ...viteConfig('development', { PRICE_SERVICE_URL: JSON.stringify(priceServiceUrl ?? '') }),
    server: { port, strictPort: true },
  });
  await server.listen().catch((error: Error) => {
    throw new Error(`${error.message}. Set WEB_PORT to a free one.`);
  });
  return { url: server.resolvedUrls?.local[0] ?? '', close: () => server.close() };
}
