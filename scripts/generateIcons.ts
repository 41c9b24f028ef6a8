import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { THEME_COLORS } from '@/src/theme/tokens';
import { LAUNCH_OPTIONS } from '@/test/browser/chromium';

const IMAGE_DIRECTORY = path.join(__dirname, '../assets/images');
const { primary, raised, background } = THEME_COLORS.dark;
const SLATE_GRADIENT = `linear-gradient(160deg, ${raised}, ${background})`;

interface Icon {
  fileName: string;
  sizePx: number;
  /** The mark's width as a percentage of the image's. */
  markPct: number;
  color: string;
  /** CSS declarations for the background. Transparent when omitted. */
  backgroundCss?: string;
}

const ICONS: Icon[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    markPct: 72,
    color: primary,
    backgroundCss: `background: ${SLATE_GRADIENT}`,
  },
  // A launcher can crop an adaptive icon to the central 61 %.
  { fileName: 'adaptive-icon.png', sizePx: 1024, markPct: 48, color: primary },
  { fileName: 'monochrome-icon.png', sizePx: 1024, markPct: 48, color: 'white' },
  { fileName: 'notification-icon.png', sizePx: 96, markPct: 92, color: 'white' },
  { fileName: 'splash-icon.png', sizePx: 1024, markPct: 100, color: primary },
  {
    fileName: 'favicon.png',
    sizePx: 96,
    markPct: 80,
    color: primary,
    backgroundCss: `background: ${SLATE_GRADIENT}; border-radius: 22%`,
  },
];

async function generateIcons(): Promise<void> {
  const markSvg = readFileSync(path.join(IMAGE_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage();
    for (const { fileName, sizePx, markPct, color, backgroundCss = '' } of ICONS) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(`
        <style>
          main { position: fixed; inset: 0; display: grid; place-items: center; color: ${color}; ${backgroundCss} }
          svg { width: ${markPct}% }
        </style>
        <main>${markSvg}</main>`);
      await page.screenshot({ path: path.join(IMAGE_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
