import { startPreviewServer } from '@dev/browser/preview-server';

/** Playwright calls the returned function after the last test. */
export default async function setUpPreview() {
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.url;
  return server.stop;
}
