import {useEffect} from 'react';
import {readCatalog} from '../../db/catalog';
import {deleteRows} from '../../db/core/write';
import {addChapterRuns, readWordFeedback} from '../../db/word_imports';
import {keptBytes} from '../../device/file_bytes';
import {sortByAuthor} from '../../intake/word/authors';
import {findChapters} from '../../intake/word/chapters';
import {missingRuns, withSections} from '../../intake/word/missing_chapters';
import {readWord} from '../../intake/word/read_word';
import {t} from '../../locales/i18n';
import {LIMITS} from '../../rules/limits';
import {textLength} from '../../rules/text';
import {codedError} from '../../utils/errors';
import {change, readOnce} from '../changes';
import Notices from '../Notices';
import Sync from '../Sync';
import {reportUnexpected} from '../unexpected_errors';
import {loadCatalog} from './catalog';
import {takeFromAuthors} from './feedback_intake';

const STATED_LIMITS = {
  megabytes: LIMITS.wordUnpackedBytes / 2 ** 20,
  comments: LIMITS.wordComments,
  characters: LIMITS.sourceText,
};

async function readProject(tx, {projectId}) {
  const catalog = await readCatalog(tx, {projectId});
  return {
    sections: catalog.section,
    earlier: await readWordFeedback(tx, catalog),
  };
}

function checkLetter(letter, hasChanges) {
  if (letter === '') {
    throw codedError('word_blank');
  }
  if (textLength(letter) > LIMITS.sourceText) {
    throw codedError(hasChanges ? 'word_only_changes' : 'word_long_letter');
  }
}

// What a file has for a form: `authors` with their new lines and its `chapters`,
// or else a `letter`. A stored file has no `localPath` here, and is fetched if
// need be. Resolves to null after telling the user why it can't be read.
export async function readForForm(form, {id, name, localPath}, onProgress) {
  Notices.clearFailure();
  try {
    const source = await keptBytes(localPath ?? (await Sync.fetchFile(id)));
    const {comments, titleLines, hasChanges, letter} = await readWord(source, {
      name,
      onProgress,
    });
    if (comments.length === 0) {
      checkLetter(letter, hasChanges);
    }
    const {sections, earlier} = await readOnce(readProject, form);
    const chapters = findChapters(titleLines, sections);
    return {
      authors: sortByAuthor({
        comments,
        chapters,
        earlier,
        draftId: form.draftId,
      }),
      chapters: chapters.filter(chapter => chapter.name),
      sections,
      hasChanges,
      letter,
    };
  } catch (error) {
    reportUnexpected(error);
    Notices.showFailure(
      t(
        [
          `word.failure.${error.code}`,
          `files.openFailure.${error.code}`,
          'word.failure.unknown',
        ],
        STATED_LIMITS,
      ),
    );
    return null;
  }
}

// `taken` is what `readForForm` gave, with only the chosen authors.
export async function takeIntoForm(form, taken, fileId) {
  const {authors, chapters, letter, sections} = taken;
  if (authors.length > 0) {
    return takeFromAuthors(form, authors, {fileId, chapters});
  }
  if (!form.fileId) {
    form.setDetails({fileId, own_file_id: fileId});
  }
  form.pasteText(letter, sections);
  return true;
}

// An earlier author's form may have added the chapters that this one waits for.
async function fileUnderExisting(form) {
  const {section: sections} = await loadCatalog({projectId: form.projectId});
  const found = withSections(form.chapters, sections).filter(
    chapter => chapter.sectionId,
  );
  form.fileUnder(
    Object.fromEntries(found.map(({name, sectionId}) => [name, sectionId])),
  );
}

// The runs of the imported file's chapters that are not sections, while a line
// waits for one.
export function useMissingChapters(form, sections) {
  // Only as the form opens: `sections` may still list what Undo is deleting.
  useEffect(() => {
    if (form.missing_headings.length > 0) {
      fileUnderExisting(form).catch(reportUnexpected);
    }
  }, [form]);
  return form.missing_headings.length > 0
    ? missingRuns(withSections(form.chapters, sections))
    : [];
}

export async function addMissingChapters(form, runs) {
  const done = await change(tx => addChapterRuns(tx, form.projectId, runs));
  if (done) {
    const ids = Object.values(done.result);
    form.undoably(
      t('word.added', {count: ids.length}),
      () => form.fileUnder(done.result),
      () => change(tx => deleteRows(tx, 'sections', ids)),
    );
  }
}
