// Usage: npx tsx dev/appearance/drawAppIcons.mts. Draws the alternate app icons.
import path from 'node:path';

import sharp from 'sharp';

type Gradient = [string, string];

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../mobile/assets/icons');
const RING_DIAMETER = 680;
/** Android masks the outer third of an adaptive icon. */
const ADAPTIVE_RING_DIAMETER = 470;

const ICONS: Record<string, { background: Gradient; ring: Gradient }> = {
  midnight: { background: ['#26262A', '#000000'], ring: ['#FF8F70', '#FF5470'] },
  coral: { background: ['#FF8F70', '#FF5470'], ring: ['#FFFFFF', '#FFF1EA'] },
  matcha: { background: ['#EAF5D8', '#BFE0AC'], ring: ['#69A344', '#2F5A28'] },
  ocean: { background: ['#12406E', '#061324'], ring: ['#8FF0F5', '#2F97E0'] },
  nebula: { background: ['#3D2390', '#140B30'], ring: ['#FF9BD2', '#A56BFF'] },
};

function drawGradient(id: string, [startColor, endColor]: Gradient): string {
  return `<linearGradient id="${id}" x2="1" y2="1">
    <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/></linearGradient>`;
}

async function writeIcon(fileName: string, icon: (typeof ICONS)[string], diameter: number): Promise<void> {
  const radius = diameter * 0.4;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
    <defs>${drawGradient('background', icon.background)}${drawGradient('ring', icon.ring)}</defs>
    <rect width="1024" height="1024" fill="url(#background)"/>
    <g transform="translate(512 512)" fill="none" stroke-width="${diameter * 0.2}" stroke-linecap="round">
      <circle r="${radius}" stroke="${icon.ring[0]}" stroke-opacity="0.2"/>
      <path d="M0 ${-radius}A${radius} ${radius} 0 1 1 ${-radius} 0" stroke="url(#ring)"/>
    </g></svg>`;
  // The App Store rejects icons with an alpha channel.
  await sharp(Buffer.from(svg))
    .removeAlpha()
    .png({ compressionLevel: 9 })
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

for (const [name, icon] of Object.entries(ICONS)) {
  await writeIcon(`${name}.png`, icon, RING_DIAMETER);
  await writeIcon(`${name}-adaptive.png`, icon, ADAPTIVE_RING_DIAMETER);
}
