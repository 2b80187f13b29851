import {deleteTag, recolorTag, renameTag} from '../../db/tags';
import {t} from '../../locales/i18n';
import {NAME_FIELDS} from '../../rules/tables';
import {nameKey} from '../../rules/text';
import {change} from '../../stores/changes';
import {TAG_COLORS} from '../../theme/tag_colors';
import {askForText, choose, confirm} from '../sheets/prompts';

export const tagOption = tag => ({
  id: tag.name,
  title: tag.name,
  color: tag.color,
});

async function applyName(view, tag, name, undo) {
  const done = await change(tx => renameTag(tx, view.scope, tag.id, name), {
    undo,
  });
  if (done) {
    view.followTag(tag.id, nameKey(name));
  }
  return done;
}

async function merge(view, tag, into) {
  const names = {from: tag.name, into};
  const isSure = await confirm({
    title: t('tags.mergeTitle', names),
    message: t('tags.mergeMessage', names),
    action: t('tags.mergeAction'),
    kind: 'primary',
  });
  if (isSure) {
    await applyName(view, tag, into, t('tags.merged', names));
  }
}

async function rename(view, tag, others) {
  const takenName = await askForText({
    title: t('tags.renameTitle'),
    label: t('tags.name'),
    ...NAME_FIELDS.tag,
    initial: tag.name,
    onSave(name) {
      const taken = others.find(other => other.id === nameKey(name));
      return taken ? {result: taken.name} : applyName(view, tag, name);
    },
  });
  if (takenName) {
    await merge(view, tag, takenName);
  }
}

async function pickAndMerge(view, tag, others) {
  const into = await choose({
    title: t('tags.merge'),
    options: others.map(tagOption),
  });
  if (into) {
    await merge(view, tag, into);
  }
}

async function recolor(view, tag) {
  const color = await choose({
    title: t('tags.recolor'),
    chosen: tag.color,
    options: Object.entries(TAG_COLORS).map(([name, hex]) => ({
      id: hex,
      color: hex,
      title: t(`tags.colors.${name}`),
    })),
  });
  if (color) {
    await change(tx => recolorTag(tx, view.scope, tag.id, color));
  }
}

const removeTag = (view, tag) =>
  change(tx => deleteTag(tx, view.scope, tag.id), {
    undo: t('tags.deleted', {name: tag.name}),
  });

export function tagActions(view, tag, tags) {
  const others = tags.filter(other => other !== tag);
  return [
    {
      title: t('action.rename'),
      icon: 'edit',
      onPress: () => rename(view, tag, others),
    },
    {
      title: t('tags.recolor'),
      icon: 'palette',
      onPress: () => recolor(view, tag),
    },
    others.length > 0 && {
      title: t('tags.merge'),
      icon: 'merge',
      onPress: () => pickAndMerge(view, tag, others),
    },
    {
      title: t('action.delete'),
      icon: 'delete',
      isDestructive: true,
      onPress: () => removeTag(view, tag),
    },
  ].filter(Boolean);
}
