import { startPreviewServer } from './previewServer';

export default async function setUpPreview(): Promise<() => void> {
  const { url, stopServer } = await startPreviewServer();
  process.env.PREVIEW_URL = url;
  return stopServer;
}
