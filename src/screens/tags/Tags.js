import MenuRow from '../../components/cells/menu_row';
import EmptyState from '../../components/common/empty_state';
import List from '../../components/common/list';
import {showActions} from '../../components/sheets/prompts';
import ColorDot from '../../components/tags/color_dot';
import {tagActions} from '../../components/tags/tag_actions';
import {t} from '../../locales/i18n';
import {viewOf} from '../../stores/ProjectViews';
import {useTags} from '../../stores/use_cases/tags';

export default function Tags({route}) {
  const view = viewOf(route.params.projectId);
  const tags = useTags(view.scope);

  function renderTag({item: tag}) {
    const actions = tagActions(view, tag, tags);
    return (
      <MenuRow
        id={tag.id}
        actions={actions}
        title={tag.name}
        value={t('count.notes', {count: tag.notes})}
        lead={<ColorDot color={tag.color} />}
        onPress={() => showActions(tag.name, actions)}
      />
    );
  }

  return tags?.length === 0 ? (
    <EmptyState icon="tag" textKey="tags.empty" />
  ) : (
    <List data={tags} renderItem={renderTag} />
  );
}
