import {t} from '../../locales/i18n';
import {NAME_FIELDS} from '../../rules/tables';
import {nameKey} from '../../rules/text';
import {loadFixes} from '../../stores/use_cases/tag_fixes';
import {
  deleteTag,
  mergeTag,
  recolorTag,
  renameTag,
} from '../../stores/use_cases/tags';
import {TAG_COLORS} from '../../theme/tag_colors';
import {menuAction} from '../cells/menu_action';
import {askForText, choose, confirm} from '../sheets/prompts';

export const tagOption = tag => ({
  id: tag.name,
  title: tag.name,
  color: tag.color,
});

async function merge(scope, tag, into) {
  const names = {from: tag.name, into};
  const isSure = await confirm({
    title: t('tags.mergeTitle', names),
    message: t('tags.mergeMessage', names),
    action: t('tags.mergeAction'),
    kind: 'primary',
  });
  if (isSure) {
    await mergeTag(scope, tag, into);
  }
}

async function rename(scope, tag, tags) {
  const takenName = await askForText({
    title: t('tags.renameTitle'),
    label: t('tags.name'),
    ...NAME_FIELDS.tag,
    initial: tag.name,
    onSave(name) {
      const key = nameKey(name);
      const taken = key !== tag.id && tags.find(other => other.id === key);
      return taken ? {result: taken.name} : renameTag(scope, tag, name);
    },
  });
  if (takenName) {
    await merge(scope, tag, takenName);
  }
}

async function pickAndMerge(scope, tag, tags) {
  const into = await choose({
    title: t('tags.merge'),
    options: tags.filter(other => other.id !== tag.id).map(tagOption),
  });
  if (into) {
    await merge(scope, tag, into);
  }
}

async function recolor(scope, tag) {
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
    await recolorTag(scope, tag, color);
  }
}

// A fix is the writer's own text, and goes with its tag.
async function remove(scope, tag) {
  const fixes = await loadFixes(scope, tag.id);
  const fix = fixes.map(one => one.text).join('\n\n');
  const isSure =
    fix === '' ||
    (await confirm({
      title: t('tags.deleteTitle', {name: tag.name}),
      message: t('tags.deleteMessage', {fix}),
      action: t('action.delete'),
    }));
  if (isSure) {
    await deleteTag(scope, tag);
  }
}

export const tagActions = ({scope}, tag, tags) =>
  [
    menuAction('action.rename', 'edit', () => rename(scope, tag, tags)),
    menuAction('tags.recolor', 'palette', () => recolor(scope, tag)),
    tags.length > 1 &&
      menuAction('tags.merge', 'merge', () => pickAndMerge(scope, tag, tags)),
    menuAction('action.delete', 'delete', () => remove(scope, tag)),
  ].filter(Boolean);
