import { Resvg } from '@resvg/resvg-js';
import { strToU8, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';

import { DESIGN_ENTRY_NAME, DESIGN_FILE_VERSION } from '../../../src/storage/designFile/format';

export interface SampleFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const LANDSCAPE = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#4F9BD9"/><stop offset="0.7" stop-color="#FBD9A8"/>
  </linearGradient>
  <rect width="480" height="360" fill="url(#sky)"/>
  <circle cx="350" cy="105" r="42" fill="#FFC93C"/>
  <path d="M0 230L120 90L210 200L270 150L400 260H0Z" fill="#54628F"/>
  <path d="M120 90L156 134L132 126L116 146L104 124L84 132Z" fill="#EEF2FA"/>
  <path d="M0 250Q140 205 270 245T480 215V360H0Z" fill="#4C9A6A"/>
  <path d="M0 320Q200 255 480 305V360H0Z" fill="#24603F"/>
  <path d="M330 290V255L355 232L380 255V290Z" fill="#C8452F"/>`;

function createFile(name: string, content: string | Uint8Array): SampleFile {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

function createPngFile(svgContent: string): SampleFile {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="360">${svgContent}</svg>`;
  const renderer = new Resvg(svg, { background: 'white', font: { loadSystemFonts: false } });
  return createFile('photo.png', renderer.render().asPng());
}

export const createPhoto = () => createPngFile(LANDSCAPE);

export const createWhitePhoto = () => createPngFile('');

export const createCorruptFile = () => createFile('corrupt', 'neither a design nor an image');

export function createNewerDesignFile(): SampleFile {
  const entry = strToU8(JSON.stringify({ version: DESIGN_FILE_VERSION + 1 }));
  return createFile('newer.design', zipSync({ [DESIGN_ENTRY_NAME]: entry }));
}

export function createNameTable(): SampleFile {
  const rows = ['Name,Date', 'Isabella Moreno,3 June', 'Oliver Chen,3 June', 'Priya Raman,4 June'];
  return createFile('class.csv', rows.join('\n'));
}

export function readDesignFixture(): SampleFile {
  return createFile('menu.design', readFileSync('test/fixtures/storage/version-1.design'));
}
