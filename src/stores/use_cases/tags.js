import {readCatalog} from '../../db/catalog';
import * as tags from '../../db/tags';
import {t} from '../../locales/i18n';
import {homeOf} from '../../rules/filters';
import {tidyName} from '../../rules/text';
import {change, readOnce} from '../changes';
import {useRead} from '../use_read';

// A project's tags with their note counts, the most used first.
export const useTags = (scope, options) =>
  useRead(tags.readTags, scope, options);

export const loadTags = scope => readOnce(tags.readTags, scope);

// A sync can rename a tag while its sheet is open, so its key is looked up anew.
const changeTag = (scope, tag, write, value, undo) =>
  change(
    async tx => {
      const key = homeOf(await readCatalog(tx, scope), 'tag', tag.rowIds[0]);
      await write(tx, scope, key, value);
    },
    {undo},
  );

export const renameTag = (scope, tag, name) =>
  changeTag(
    scope,
    tag,
    tags.renameTag,
    name,
    t('tags.renamed', {from: tag.name, name: tidyName(name)}),
  );

export const mergeTag = (scope, tag, into) =>
  changeTag(
    scope,
    tag,
    tags.renameTag,
    into,
    t('tags.merged', {from: tag.name, into}),
  );

export const recolorTag = (scope, tag, color) =>
  changeTag(scope, tag, tags.recolorTag, color);

export const deleteTag = (scope, tag) =>
  changeTag(
    scope,
    tag,
    tags.deleteTag,
    undefined,
    t('tags.deleted', {name: tag.name}),
  );
