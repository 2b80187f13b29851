import {Parser} from 'htmlparser2';
import {codedError} from '../../utils/errors';
import {unpackText} from '../../utils/zip/unpack';

// Programs choose their own namespace prefixes, so names go by what follows one.
const localName = name => name.slice(name.indexOf(':') + 1);

export function attribute(attributes, name) {
  return attributes[
    Object.keys(attributes).find(key => localName(key) === name)
  ];
}

export const valueOf = attributes => attribute(attributes, 'val');

// A switch is on unless its value says otherwise.
export const isOn = value => !['0', 'false', 'off'].includes(value);

// Far deeper than text boxes within text boxes ever go.
const DEEPEST = 200;

// Streams one XML entry of a zip through `handlers`, which are `{open, close,
// text, skipped}`: the first two by element name, and `skipped` the names of
// elements whose content is passed over. Resolves to the root's name.
export async function parseEntry(source, entry, handlers, onBytes) {
  const open = new Map(Object.entries(handlers.open));
  const close = new Map(Object.entries(handlers.close ?? {}));
  const skipped = new Set(handlers.skipped);
  let root;
  let depth = 0;
  let skipDepth = Infinity;

  const parser = new Parser(
    {
      onopentag(fullName, attributes) {
        depth += 1;
        if (depth > DEEPEST) {
          throw codedError('word_damaged');
        }
        if (depth < skipDepth) {
          const name = localName(fullName);
          root ??= name;
          open.get(name)?.(attributes);
          skipDepth = skipped.has(name) ? depth : Infinity;
        }
      },
      onclosetag(fullName) {
        if (depth < skipDepth) {
          close.get(localName(fullName))?.();
        } else if (depth === skipDepth) {
          skipDepth = Infinity;
        }
        depth -= 1;
      },
      ontext(text) {
        if (depth < skipDepth) {
          handlers.text?.(text);
        }
      },
    },
    {xmlMode: true},
  );
  await unpackText(source, entry, (text, bytes) => {
    parser.write(text);
    onBytes?.(bytes);
  });
  // The parser would mend XML that is cut short, and so hide the loss.
  if (!root || depth !== 0) {
    throw codedError('word_damaged');
  }
  return root;
}
