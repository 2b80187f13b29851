// Each source is read into `{remarks}`, with what else it can tell: its `kind`, its
// `sourceText`, who it is `signedBy`, its `chapters`.
import {keptBytes} from '../../device/file_bytes';
import {readTextFile} from '../../intake/read_text_file';
import {
  isTableFile,
  pastedSheets,
  readTableFile,
} from '../../intake/table/read_table';
import {isWordFile} from '../../intake/word/file_kinds';
import {markOf} from '../../intake/word/marks';
import {readWord} from '../../intake/word/read_word';
import {wordRemarks} from '../../intake/word/remarks';
import {t} from '../../locales/i18n';
import {LIMITS} from '../../rules/limits';
import {textLength} from '../../rules/text';
import {codedError} from '../../utils/errors';
import {outlineOf} from '../../wording/outline';
import Notices from '../Notices';
import Sync from '../Sync';
import {reportUnexpected} from '../unexpected_errors';
import {loadCatalog} from './catalog';
import {asksWhose, readText} from './pasting';

const STATED_LIMITS = {
  megabytes: LIMITS.wordUnpackedBytes / 2 ** 20,
  comments: LIMITS.wordComments,
  characters: LIMITS.sourceText,
};

const isTextFile = name => /\.(txt|md)$/i.test(name);

export const isImportable = file =>
  isWordFile(file) || isTableFile(file.name) || isTextFile(file.name);

// Resolves to what `read` gives, or to null after telling the user why it can't.
async function reporting(read) {
  Notices.clearFailure();
  try {
    return await read();
  } catch (error) {
    reportUnexpected(error);
    const keys = ['word.failure', 'table.failure', 'files.openFailure'];
    Notices.showFailure(
      t([...keys.map(key => `${key}.${error.code}`), 'word.failure.unknown'], {
        ...STATED_LIMITS,
        ...error,
      }),
    );
    return null;
  } finally {
    Notices.showProgress(null);
  }
}

// A speaker's words are marked too, so that a longer copy of a chat adds its end.
export async function readMessage(form, text, options) {
  const catalog = await loadCatalog({projectId: form.projectId});
  const read = readText(form, catalog, text, options);
  const isAsked = read && asksWhose(read);
  const marked = ({author, ...remark}) =>
    isAsked && author
      ? {
          ...remark,
          author,
          mark: markOf({author, text: remark.summary, date: '', passage: ''}),
        }
      : remark;
  return (
    read && {
      ...read,
      kind: 'messages',
      sourceText: text,
      remarks: read.remarks.map(marked),
    }
  );
}

// Resolves to `{text, sheets}`, with no sheets unless the text is a table.
export const readPasted = text =>
  reporting(() => ({text, sheets: pastedSheets(text)}));

async function readWordFile(form, bytes, name) {
  const word = await readWord(bytes, {
    name,
    onProgress: fraction => Notices.showProgress(fraction, 'word.reading'),
  });
  const {comments, letter, hasChanges} = word;
  if (comments.length > 0) {
    const catalog = await loadCatalog({projectId: form.projectId});
    const sections = outlineOf(catalog, form.draftId);
    return {...wordRemarks(word, sections), kind: 'comments', hasChanges};
  }
  if (letter === '') {
    throw codedError('word_blank');
  }
  if (textLength(letter) > LIMITS.sourceText) {
    throw codedError(hasChanges ? 'word_only_changes' : 'word_long_letter');
  }
  return {letter, hasChanges};
}

// Resolves to a source, or to what must be asked about first: a `letter`, a
// `text` or `sheets`. A stored file has no `localPath` here, and may be fetched.
export const readImport = (form, {id, name, localPath}) =>
  reporting(async () => {
    Notices.showProgress(0, 'word.reading');
    const bytes = await keptBytes(localPath ?? (await Sync.fetchFile(id)));
    if (isTableFile(name)) {
      return {sheets: await readTableFile(bytes, name)};
    }
    if (!isTextFile(name)) {
      return readWordFile(form, bytes, name);
    }
    const text = await readTextFile(bytes);
    if (text.trim() === '') {
      throw codedError('word_empty');
    }
    return {text, sheets: pastedSheets(text)};
  });
