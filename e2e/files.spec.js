const {createHash, randomBytes} = require('node:crypto');
const {readFileSync, writeFileSync} = require('node:fs');
const {launchOptions} = require('./support/browser');
const {test, expect} = require('./support/fixtures');
const {
  addFeedback,
  button,
  pick,
  radio,
  startInProject,
  tab,
  tap,
  text,
} = require('./support/steps');

// Only the whole browser shows a PDF.
test.use({launchOptions});

const MB = 2 ** 20;

// One blank page, padded by a stream of random bytes that nothing refers to.
function pdfOf(paddingBytes) {
  const padding = randomBytes(paddingBytes).toString('latin1');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Resources <<>> >>',
    `<< /Length ${paddingBytes} >>\nstream\n${padding}\nendstream`,
  ];
  let body = '%PDF-1.4\n';
  let table = 'xref\n0 5\n0000000000 65535 f \n';
  for (const [index, object] of objects.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size 5 /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + table + trailer, 'latin1');
}

async function importFile(page, opener, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, opener),
  ]);
  await chooser.setFiles(file);
}

const storedFiles = page =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('files', {create: true});
    return Array.fromAsync(folder.keys());
  });

test('acceptance 7: a note opens its 10 MB PDF, byte for byte after a reload', async ({
  page,
}) => {
  const buffer = pdfOf(10 * MB);
  await startInProject(page);
  await addFeedback(page, {reader: 'Reader B', notes: ['Slow start']});
  await tab(page, 'Files').click();
  await importFile(page, 'Import file', {
    name: 'Letter.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
  await radio(page, 'Feedback').click();
  await pick(page, 'Reader', 'Reader B');
  await tap(page, 'Back');
  await expect(button(page, 'Letter.pdf, Reader B · 10 MB')).toBeVisible();
  await tab(page, 'Notes').click();
  await tap(page, 'Slow start');
  await pick(page, 'Source file', 'Letter.pdf');
  await expect(button(page, 'Open source file')).toBeVisible();

  await page.reload();
  const [viewer] = await Promise.all([
    page.waitForEvent('popup'),
    tap(page, 'Open source file'),
  ]);
  await expect.poll(() => viewer.url()).toMatch(/^blob:/);
  const shown = await page.evaluate(async url => {
    const blob = await (await fetch(url)).blob();
    const digest = await crypto.subtle.digest(
      'SHA-256',
      await blob.arrayBuffer(),
    );
    return {type: blob.type, digest: [...new Uint8Array(digest)]};
  }, viewer.url());
  expect(shown).toEqual({
    type: 'application/pdf',
    digest: [...createHash('sha256').update(buffer).digest()],
  });
});

test('acceptance 8: a 60 MB file is refused, and one of 50 MB is kept', async ({
  page,
}, testInfo) => {
  const path = testInfo.outputPath('Big.bin');
  await startInProject(page);
  await tab(page, 'Files').click();
  writeFileSync(path, Buffer.alloc(60 * MB));
  await importFile(page, 'Import file', path);
  await expect(page.getByRole('alert')).toHaveText(
    'That file is 60 MB, and the limit is 50 MB. Nothing was imported.',
  );
  await expect(text(page, 'No files yet')).toBeVisible();
  expect(await storedFiles(page)).toEqual([]);

  writeFileSync(path, Buffer.alloc(50 * MB));
  await importFile(page, 'Import file', path);
  await expect(text(page, /^50 MB · /)).toBeVisible();
  expect(await storedFiles(page)).toHaveLength(1);
});

test('HTML and SVG are downloaded, and never shown as the app', async ({
  page,
  context,
}) => {
  await startInProject(page);
  await tab(page, 'Files').click();
  const buffer = Buffer.from('<script>localStorage.hasRun = 1</script>');
  for (const [name, mimeType] of [
    ['Page.html', 'text/html'],
    ['Cover.svg', 'image/svg+xml'],
  ]) {
    await importFile(page, 'Import file', {name, mimeType, buffer});
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      tap(page, 'Open file'),
    ]);
    expect(download.suggestedFilename()).toBe(name);
    expect(readFileSync(await download.path())).toEqual(buffer);
    await tap(page, 'Back');
  }
  expect(context.pages()).toHaveLength(1);
  expect(await page.evaluate(() => localStorage.hasRun)).toBeUndefined();
});
