import {LIMITS} from '../../rules/limits';
import {attribute} from './xml';

// Follows a document's text, and notes what each comment marks. `where()` gives
// the number of the paragraph that is being read. An anchor is `{paragraph,
// start, end, text, removed}`, where `start` and `end` count characters.
export function trackAnchors(comments, where) {
  const ids = new Set(comments.map(comment => comment.id));
  const anchors = new Map();
  const growing = new Set();
  let offset = 0;

  function anchorAt(attributes) {
    const id = attribute(attributes, 'id');
    if (ids.has(id) && !anchors.has(id)) {
      anchors.set(id, {
        paragraph: where(),
        start: offset,
        text: '',
        removed: '',
      });
    }
    return anchors.get(id);
  }

  function start(attributes) {
    const anchor = anchorAt(attributes);
    if (anchor && anchor.end === undefined) {
      growing.add(anchor);
    }
  }

  // A comment on one spot, and a reply from LibreOffice, have only a reference.
  function end(attributes) {
    const anchor = anchorAt(attributes);
    if (anchor) {
      anchor.end ??= offset;
      growing.delete(anchor);
    }
  }

  // No note has room for more of a passage than this keeps.
  const addTo = field => text => {
    offset += text.length;
    for (const anchor of growing) {
      anchor[field] += text.slice(0, LIMITS.comment);
      if (anchor.text.length + anchor.removed.length > LIMITS.comment) {
        growing.delete(anchor);
      }
    }
  };

  const addText = addTo('text');
  const addRemoved = addTo('removed');
  return {
    anchors,
    addText: text => text !== '' && addText(text),
    addRemoved: text => text !== '' && addRemoved(text),
    open: {
      commentRangeStart: start,
      commentRangeEnd: end,
      commentReference: end,
    },
  };
}
