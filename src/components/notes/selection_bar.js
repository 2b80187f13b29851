import {observer} from 'mobx-react';
import {View} from 'react-native';
import {readNoteIds} from '../../db/note_list';
import {t} from '../../locales/i18n';
import {readOnce} from '../../stores/changes';
import {COLUMN, GUTTER} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import AppText from '../common/app_text';
import Button from '../common/button';
import Icon from '../common/icon';
import Touchable from '../common/touchable';
import {showActions} from '../sheets/prompts';
import {actionsForNotes} from './note_actions';

const IN_BAR = 5;

// What can be done to the ticked notes. Doing it ends the selection.
export default observer(function SelectionBar({selection, query}) {
  const styles = useStyles();
  if (!selection.is_active) {
    return null;
  }
  const count = selection.ids.size;
  const title = t('notes.selected', {count});
  const actions = actionsForNotes([...selection.ids], query).map(action => ({
    ...action,
    onPress: async () => (await action.onPress()) && selection.stop(),
  }));
  const more = {
    title: t('notes.more'),
    icon: 'more',
    onPress: () => showActions(title, actions.slice(IN_BAR)),
  };

  return (
    <View style={styles.bar}>
      <View style={[styles.row, styles.top]}>
        <AppText role="status" type="strong" style={styles.count}>
          {title}
        </AppText>
        <Button
          kind="link"
          title={t('notes.selectAll')}
          onPress={async () =>
            selection.start(await readOnce(readNoteIds, query))
          }
        />
        <Button
          kind="link"
          title={t('action.cancel')}
          onPress={selection.stop}
        />
      </View>
      <View style={styles.row}>
        {[...actions.slice(0, IN_BAR), more].map(
          ({title: name, icon, isDestructive, onPress}) => (
            <Touchable
              key={name}
              label={name}
              disabled={count === 0}
              style={styles.action}
              onPress={onPress}>
              <Icon
                name={icon}
                tone={isDestructive ? 'danger' : 'text'}
                size={20}
              />
              <AppText type="small" tone={isDestructive ? 'danger' : 'text'}>
                {name}
              </AppText>
            </Touchable>
          ),
        )}
      </View>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
  row: {
    ...COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  top: {paddingLeft: GUTTER, paddingRight: 7},
  count: {flexGrow: 1},
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingBottom: 8,
  },
}));
