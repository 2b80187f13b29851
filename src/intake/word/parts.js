import sumBy from 'lodash/sumBy';
import {LIMITS} from '../../rules/limits';
import {codedError} from '../../utils/errors';
import {listEntries} from '../../utils/zip/directory';
import {whyNoDocument} from './file_kinds';
import {attribute, parseEntry} from './xml';

const BESIDE_DOCUMENT = [
  'comments',
  'commentsExtended',
  'styles',
  'numbering',
  'footnotes',
  'endnotes',
];

function checkSize(entries) {
  const size = sumBy(entries, entry => entry?.size ?? 0);
  if (size > LIMITS.wordUnpackedBytes) {
    throw codedError('word_too_large');
  }
  return size;
}

// The paths that `path` leads to, by the last word of each relationship's type.
async function readRelationships(source, entryAt, path) {
  const folder = path.slice(0, path.lastIndexOf('/') + 1);
  const entry = entryAt(`${folder}_rels/${path.slice(folder.length)}.rels`);
  const paths = new Map();
  function Relationship(attributes) {
    const type = attribute(attributes, 'Type') ?? '';
    const target = attribute(attributes, 'Target') ?? '';
    paths.set(
      type.slice(type.lastIndexOf('/') + 1),
      target.startsWith('/') ? target.slice(1) : folder + target,
    );
  }
  if (entry) {
    checkSize([entry]);
    await parseEntry(source, entry, {open: {Relationship}});
  }
  return paths;
}

// The zip entries that hold a Word file's text, and their unpacked `size`.
// Pictures are never unpacked, so they don't count towards the limit.
export async function findParts(source, name) {
  const entries = await listEntries(source);
  const byPath = new Map(entries.map(one => [one.name.toLowerCase(), one]));
  const entryAt = path => byPath.get(path?.toLowerCase());
  const partOf = (paths, type, usualName = type) =>
    entryAt(paths.get(type)) ?? entryAt(`word/${usualName}.xml`);

  const top = await readRelationships(source, entryAt, '');
  const document = partOf(top, 'officeDocument', 'document');
  if (!document) {
    throw codedError(whyNoDocument(entries, name));
  }
  const paths = await readRelationships(source, entryAt, document.name);
  const parts = {document};
  for (const type of BESIDE_DOCUMENT) {
    parts[type] = partOf(paths, type);
  }
  if (paths.has('comments') && !parts.comments) {
    throw codedError('word_damaged');
  }
  return {...parts, size: checkSize(Object.values(parts))};
}
