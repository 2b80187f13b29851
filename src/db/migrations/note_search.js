// Search is blind to these too, so they leave the text that is already folded:
// the soft hyphen, and the marks of zero width that join, break or turn text.
const INVISIBLE = [
  0xad, 0x61c, 0x200b, 0x200c, 0x200d, 0x200e, 0x200f, 0x202a, 0x202b, 0x202c,
  0x202d, 0x202e, 0x2060, 0x2066, 0x2067, 0x2068, 0x2069, 0xfeff,
];

const stripped = INVISIBLE.reduce(
  (text, point) => `replace(${text}, char(${point}), '')`,
  'searchText',
);

export default [
  // It held a second copy of each note's text; a search reads the notes' own.
  'DROP TABLE searchablePlacements',
  // The purge at each launch would otherwise read every note.
  'CREATE INDEX deletedNotes ON notes (deletedAt) WHERE deletedAt IS NOT NULL',
  `UPDATE notes SET searchText = ${stripped}
    WHERE searchText GLOB '*[' || char(${INVISIBLE}) || ']*'`,
];
