import {observer} from 'mobx-react';
import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {COLUMN, GUTTER} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import Icon from '../common/icon';
import IconButton from '../common/icon_button';
import Input from '../common/input';
import Pill from '../common/pill';
import {choose} from '../sheets/prompts';

const GROUPINGS = ['section', 'draft', 'reader'];

export default observer(function NotesToolbar({view, selection}) {
  const styles = useStyles();
  const grouping = t(`notes.grouped.${view.group_by}`);

  async function regroup() {
    const groupBy = await choose({
      title: t('notes.groupBy'),
      chosen: view.group_by,
      options: GROUPINGS.map(id => ({id, title: t(`notes.grouped.${id}`)})),
    });
    view.update({group_by: groupBy ?? view.group_by});
  }

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <View style={styles.search}>
          <Icon name="search" tone="muted" size={18} />
          <Input
            label={t('notes.search')}
            placeholder={t('notes.searchShort')}
            enterKeyHint="search"
            autoCapitalize="none"
            autoCorrect={false}
            value={view.search}
            style={styles.input}
            onChangeText={search =>
              view.update({search, saved_session_id: null})
            }
          />
          {view.search !== '' && (
            <IconButton
              icon="close"
              size={16}
              tone="muted"
              label={t('notes.clearSearch')}
              onPress={() => view.update({search: ''})}
            />
          )}
        </View>
        <Pill
          opensSheet
          text={grouping}
          label={`${t('notes.groupBy')}, ${grouping}`}
          onPress={regroup}
        />
        <IconButton
          icon="select"
          label={t('notes.selectNotes')}
          onPress={() =>
            selection.is_active ? selection.stop() : selection.start()
          }
        />
      </View>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  bar: {borderBottomWidth: 1, borderColor: colors.border},
  row: {
    ...COLUMN,
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 4,
  },
  search: {
    flex: 1,
    minWidth: 135,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginRight: 6,
  },
  input: {flex: 1, paddingHorizontal: 6},
}));
