const ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;'};

// Safe as text, and inside a double-quoted attribute.
export const escapeHtml = text =>
  text.replace(/[&<>"]/g, char => ENTITIES[char]);
