import { exportPreview } from './export-preview';

/** Exports the preview once for all workers. Playwright calls the returned function at the end. */
export default async function setUpPreview() {
  const { directory, remove } = await exportPreview();
  process.env.PREVIEW_DIRECTORY = directory;
  return remove;
}
