import { join } from 'node:path';

import sharp from 'sharp';

import { LOGO_STROKES } from '../constants/logo';
import { palette } from '../constants/theme';

interface IconSpecification {
  fileName: string;
  sizePixels: number;
  /** The mark's share of the icon's width. */
  markScale: number;
  backgroundColor?: string;
  isMonochrome?: boolean;
}

// Android masks an adaptive icon and a splash icon to their central two thirds.
const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', sizePixels: 1024, markScale: 0.72, backgroundColor: palette.action },
  { fileName: 'adaptive-icon.png', sizePixels: 1024, markScale: 0.5 },
  { fileName: 'monochrome-icon.png', sizePixels: 1024, markScale: 0.5, isMonochrome: true },
  { fileName: 'splash-icon.png', sizePixels: 1024, markScale: 0.7 },
  { fileName: 'notification-icon.png', sizePixels: 96, markScale: 1, isMonochrome: true },
];

function createSvg({ sizePixels, markScale, isMonochrome }: IconSpecification): string {
  const boxSize = 100 / markScale;
  const boxOrigin = 50 - boxSize / 2;
  const paths = LOGO_STROKES.map(
    ({ path, width, color }) =>
      `<path d="${path}" stroke="${isMonochrome ? 'white' : color}" stroke-width="${width}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}"
    viewBox="${boxOrigin} ${boxOrigin} ${boxSize} ${boxSize}" fill="none" stroke-linecap="round">
    ${paths.join('')}
  </svg>`;
}

for (const icon of ICONS) {
  const image = sharp(Buffer.from(createSvg(icon)));
  // The App Store rejects an icon that has an alpha channel.
  if (icon.backgroundColor) image.flatten({ background: icon.backgroundColor });
  await image.png().toFile(join(import.meta.dirname, '../assets', icon.fileName));
}
