// Draws the iOS, Android and browser icons from web/public/icon.svg.
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {chromium} from '@playwright/test';
import {launchOptions} from '../e2e/support/browser.js';
import {ROOT} from './shell.mjs';

const IOS_ICON =
  'ios/WriterFeedbackOrganizer/Images.xcassets/AppIcon.appiconset/icon.png';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

// A launcher shows only the middle two thirds of an adaptive icon's layers.
const LAYER = '#ground {display: none} #cards {scale: 0.64}';
// A themed icon is a stencil: this keeps what is pale, and cuts out the bars.
const STENCIL = `<svg width="0" height="0"><filter id="stencil" color-interpolation-filters="sRGB">
  <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  0 0 4 0 -2"/>
  <feComposite in2="SourceAlpha" operator="in"/>
</filter></svg>`;
const ANDROID_ICONS = {
  ic_launcher: {dp: 48, css: ''},
  ic_launcher_round: {dp: 48, css: '#ground {rx: 54px} #cards {scale: 0.9}'},
  ic_launcher_foreground: {dp: 108, css: LAYER},
  ic_launcher_monochrome: {
    dp: 108,
    css: `${LAYER} #cards {filter: url(#stencil)}`,
  },
};

const svg = readFileSync(path.join(ROOT, 'web/public/icon.svg'), 'utf8');
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage();

async function draw(file, {size, css, omitBackground}) {
  await page.setViewportSize({width: size, height: size});
  await page.setContent(
    `<style>svg {position: fixed; inset: 0} #cards {transform-origin: center} ${css}</style>${svg}${STENCIL}`,
  );
  await page.screenshot({path: path.join(ROOT, file), omitBackground});
}

// Xcode makes every size from this one. It must be square and opaque.
await draw(IOS_ICON, {size: 1024, css: '#ground {rx: 0}'});
for (const [density, scale] of Object.entries(DENSITIES)) {
  for (const [name, {dp, css}] of Object.entries(ANDROID_ICONS)) {
    await draw(`android/app/src/main/res/mipmap-${density}/${name}.png`, {
      size: dp * scale,
      css,
      omitBackground: true,
    });
  }
}
// A system may crop an installed page's icon to a circle of 80% of its width.
for (const size of [192, 512]) {
  await draw(`web/public/icon-${size}.png`, {
    size,
    css: '#ground {rx: 0} #cards {scale: 0.9}',
  });
}
await browser.close();
