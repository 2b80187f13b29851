// Agreement scans every tagging, and reads one column sooner than three.
export default [
  'ALTER TABLE taggings ADD stance INTEGER',
  'UPDATE taggings SET stance = reader * 16 + state * 4 + rank',
];
