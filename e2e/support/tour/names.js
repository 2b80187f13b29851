// The longest names allowed, with no space to break at.
const longest = (word, length) => word.padEnd(length, 'w');

module.exports = {
  TITLE: longest('Title', 100),
  SECTION: longest('Section', 80),
  DRAFT: longest('Draft', 40),
  READER: longest('Reader', 80),
  TAG: longest('tag', 40),
  SUMMARY: longest('Summary', 280),
  FIX: longest('Fix', 1000),
  FILE: `${longest('File', 251)}.txt`,
};
