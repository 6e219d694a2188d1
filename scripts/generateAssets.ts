import { chromium } from '@playwright/test';
import { writeFileSync } from 'node:fs';

import { DIPOLE_LOOPS, DIPOLE_TILT_DEGREES } from '@/design/dipole';
import { COLORS, type ColorScheme } from '@/design/tokens';
import { TONE_FREQUENCY_HZ } from '@/services/TonePlayer';

import { getChromiumOptions } from './chromiumOptions';

const IMAGE_SIZE = 1024;
const TONE_SAMPLE_RATE_HZ = 24_000;
/** A whole number of cycles, so that the loop has no click, and long, so that it rarely restarts. */
const TONE_DURATION_SECONDS = 10;
const TONE_AMPLITUDE = 0.8 * 32_767;

/** Returns a 16-bit mono WAV file. */
function createToneWav(): Buffer {
  const samples = Int16Array.from(
    { length: TONE_SAMPLE_RATE_HZ * TONE_DURATION_SECONDS },
    (_, index) =>
      Math.round(
        TONE_AMPLITUDE * Math.sin((2 * Math.PI * TONE_FREQUENCY_HZ * index) / TONE_SAMPLE_RATE_HZ),
      ),
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Length of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(TONE_SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(TONE_SAMPLE_RATE_HZ * samples.BYTES_PER_ELEMENT, 28);
  header.writeUInt16LE(samples.BYTES_PER_ELEMENT, 32);
  header.writeUInt16LE(8 * samples.BYTES_PER_ELEMENT, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

function createMotifHtml(color: string, background: string, strokeWidth: number): string {
  const loops = DIPOLE_LOOPS.map(
    ({ path, opacity }) => `<path d="${path}" stroke-opacity="${0.25 + 0.75 * opacity}" />`,
  );
  return `<body style="margin: 0">
    <svg viewBox="-116 -116 232 232" style="display: block; background: ${background}">
      <g transform="rotate(${DIPOLE_TILT_DEGREES})" fill="none" stroke="${color}"
        stroke-width="${strokeWidth}" stroke-linejoin="round">${loops.join('')}</g>
      <circle r="${strokeWidth * 3}" fill="${color}" />
    </svg>
  </body>`;
}

async function writeImages(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const scheme of Object.keys(COLORS) as ColorScheme[]) {
    const { heroStart, heroEnd, onFill, accent } = COLORS[scheme];
    const gradient = `radial-gradient(circle at 15% 10%, ${heroStart}, ${heroEnd})`;
    await page.setContent(createMotifHtml(onFill, gradient, 3));
    await page.screenshot({ path: `assets/icon-${scheme}.png` });
    await page.setContent(createMotifHtml(accent, 'none', 1.5));
    await page.screenshot({ path: `assets/splash-${scheme}.png`, omitBackground: true });
  }
  await browser.close();
}

writeFileSync('assets/tone.wav', createToneWav());
void writeImages();
