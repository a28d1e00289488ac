import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { writeAssetFile } from '@scripts/support/assetFiles';
import { printJsonLine, runCommand } from '@scripts/support/commandLine';

const MARK_PATH = path.join(__dirname, 'mark.svg');
const BACKGROUND_PATH = path.join(__dirname, 'background.svg');

const ICON_SIZE_PX = 1024;
const NOTIFICATION_SIZE_PX = 96;
const IN_APP_SIZE_PX = 384;
/** Keeps the mark inside the central 66 of 108 dp, which no Android launcher mask crops. */
const ADAPTIVE_SCALE = 0.64;
/** The splash screen appears before night mode can apply, so its mark is dimmed to a dark gold. */
const SPLASH_CHANNEL_GAINS = [0.58, 0.52, 0.38];
const MAX_CHANNEL_VALUE = 255;

/** Returns the mark, centred on a transparent square of `sizePx` and covering `scale` of its width. */
function renderMark(sizePx: number, scale = 1): Sharp {
  const marginPx = Math.round((sizePx * (1 - scale)) / 2);
  return sharp(MARK_PATH)
    .resize(sizePx - 2 * marginPx)
    .extend({ top: marginPx, bottom: marginPx, left: marginPx, right: marginPx, background: 'transparent' });
}

/** Returns `image` in white with its alpha channel unchanged, for icons that Android tints. */
function convertToSilhouette(image: Sharp): Sharp {
  return image.linear(0, MAX_CHANNEL_VALUE);
}

runCommand(async () => {
  // The App Store rejects an icon that has an alpha channel.
  const icon = sharp(BACKGROUND_PATH)
    .composite([{ input: MARK_PATH }])
    .removeAlpha();
  const images: Record<string, Sharp> = {
    icon,
    'adaptive-icon': renderMark(ICON_SIZE_PX, ADAPTIVE_SCALE),
    'monochrome-icon': convertToSilhouette(renderMark(ICON_SIZE_PX, ADAPTIVE_SCALE)),
    'notification-icon': convertToSilhouette(renderMark(NOTIFICATION_SIZE_PX)),
    'splash-icon': renderMark(ICON_SIZE_PX).linear(SPLASH_CHANNEL_GAINS, [0, 0, 0]),
    mark: renderMark(IN_APP_SIZE_PX),
  };

  for (const [name, image] of Object.entries(images)) {
    const assetPath = `images/${name}.png`;
    const bytes = await image.png({ compressionLevel: 9 }).toBuffer();
    await writeAssetFile(assetPath, bytes);
    printJsonLine({ assetPath, byteCount: bytes.length });
  }
});
