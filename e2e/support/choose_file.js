const {tap} = require('./steps');

// Taps a control that opens the file picker, and picks `{name, mimeType, buffer}`.
async function chooseFile(page, opener, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, opener),
  ]);
  await chooser.setFiles(file);
}

module.exports = {chooseFile};
