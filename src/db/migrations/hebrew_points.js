// Search is blind to these too, so they leave the text that is already folded.
export default [0x5bf, 0x5c1, 0x5c2, 0x5c4, 0x5c5, 0x5c7].map(
  point => `UPDATE notes SET searchText = replace(searchText, char(${point}), '')
    WHERE instr(searchText, char(${point}))`,
);
