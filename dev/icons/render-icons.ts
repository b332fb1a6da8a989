import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from '../chromium';
import { drawIcon, type IconStyle, type Palette } from './draw-icon';

const APP_DIRECTORY = new URL('../../apps/mobile/', import.meta.url);

const ON_DARK: Palette = { line: '#8AB6FF', milestone: '#FFFFFF' };
const ON_LIGHT: Palette = { line: '#1E5FC0', milestone: '#12305C' };
const MONOCHROME: Palette = { line: '#FFFFFF', milestone: '#FFFFFF' };

const SQUARE: IconStyle = { palette: ON_DARK, scale: 1, background: 'square' };
const ROUNDED: IconStyle = { ...SQUARE, background: 'rounded' };
// A mask may crop all but a central circle: 61% of the width on Android, and 80% on the web.
const ADAPTIVE_SCALE = 0.62;
const MASKABLE_SCALE = 0.85;

const IMAGES: Record<string, IconStyle & { size: number }> = {
  'assets/icon.png': { ...SQUARE, size: 1024 },
  'assets/adaptive-icon.png': { palette: ON_DARK, scale: ADAPTIVE_SCALE, size: 1024 },
  'assets/monochrome-icon.png': { palette: MONOCHROME, scale: ADAPTIVE_SCALE, size: 1024 },
  'assets/splash-light.png': { palette: ON_LIGHT, scale: 1, size: 1024 },
  'assets/splash-dark.png': { palette: ON_DARK, scale: 1, size: 1024 },
  'assets/favicon.png': { ...ROUNDED, scale: 1.25, size: 48 },
  'public/icon-192.png': { ...ROUNDED, size: 192 },
  'public/icon-512.png': { ...ROUNDED, size: 512 },
  'public/icon-maskable-512.png': { ...SQUARE, scale: MASKABLE_SCALE, size: 512 },
  'public/apple-touch-icon.png': { ...SQUARE, size: 180 },
};

const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage();
for (const [path, { size, ...style }] of Object.entries(IMAGES)) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(drawIcon(style));
  await page.screenshot({
    path: fileURLToPath(new URL(path, APP_DIRECTORY)),
    // The App Store rejects an icon that has an alpha channel.
    omitBackground: style.background !== 'square',
  });
}
await browser.close();
