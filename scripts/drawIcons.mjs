import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from './environment.mjs';

// Draws the app icon and the splash mark from mark.svg: node scripts/drawIcons.mjs

const mark = readFileSync('assets/images/mark.svg', 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });

await page.setContent(`<body style="margin:0;overflow:hidden">${mark}`);
await page.screenshot({ path: 'assets/images/mark.png', omitBackground: true });
await page.addStyleTag({ content: 'body { background: #0A1025 } svg { scale: 1.3 }' });
await page.screenshot({ path: 'assets/images/icon.png' });
await browser.close();
