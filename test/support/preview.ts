import { type Preview, startPreview } from '@scripts/browser/preview';

/** Starts the preview before a file's tests and closes it after them. Call the result inside a test. */
export function setUpPreview(): () => Preview {
  let preview: Preview;
  beforeAll(async () => {
    preview = await startPreview();
  });
  afterAll(() => preview.close());
  return () => preview;
}
