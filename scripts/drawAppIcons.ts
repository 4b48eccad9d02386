import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { colorsByScheme } from '../src/ui/tokens';

const IMAGE_SIZE = 1024;
const CENTER = IMAGE_SIZE / 2;
const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');

const STROKE_WIDTH = 64;
const WAVEFORM_BARS = [
  { x: 212, height: 110 },
  { x: 320, height: 440 },
  { x: 428, height: 260 },
];
const TEXT_LINE_X = 544;
const TEXT_LINES = [
  { y: 382, width: 268 },
  { y: 512, width: 268 },
  { y: 642, width: 150 },
];

// Android masks adaptive and splash icons to a circle of about 61% of the image size.
const MASKED_SCALE = 0.7;

const { light, dark } = colorsByScheme;

/** Draws a waveform that continues as lines of text, scaled about the image centre. */
function drawMark(waveformColor: string, textColor: string, scale: number): string {
  const bars = WAVEFORM_BARS.map(({ x, height }) => `M${x} ${CENTER - height / 2}v${height}`).join('');
  const lines = TEXT_LINES.map(({ y, width }) => `M${TEXT_LINE_X} ${y}h${width}`).join('');
  return `
    <g transform="scale(${scale})" transform-origin="center" stroke-width="${STROKE_WIDTH}" stroke-linecap="round">
      <path d="${bars}" stroke="${waveformColor}" />
      <path d="${lines}" stroke="${textColor}" />
    </g>`;
}

const background = `<rect width="100%" height="100%" fill="${light.accent}" />`;
const WAVEFORM_ON_ACCENT = '#8CEBD5';

const shapesByFileName = {
  'icon.png': background + drawMark(WAVEFORM_ON_ACCENT, light.onAccent, 1),
  'adaptive-icon.png': drawMark(WAVEFORM_ON_ACCENT, light.onAccent, MASKED_SCALE),
  'adaptive-icon-monochrome.png': drawMark(light.onAccent, light.onAccent, MASKED_SCALE),
  'splash-light.png': drawMark(light.accent, light.text, MASKED_SCALE),
  'splash-dark.png': drawMark(dark.accent, dark.text, MASKED_SCALE),
};

async function drawAppIcons(): Promise<void> {
  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const [fileName, shapes] of Object.entries(shapesByFileName)) {
      await page.setContent(
        `<body style="margin: 0"><svg width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">${shapes}</svg></body>`,
      );
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void drawAppIcons();
