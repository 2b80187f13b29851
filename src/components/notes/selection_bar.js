import {observer} from 'mobx-react';
import {View} from 'react-native';
import {t} from '../../locales/i18n';
import Notices from '../../stores/Notices';
import {loadNoteIds, useNoteIds} from '../../stores/use_cases/notes';
import {COLUMN} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import AppText from '../common/app_text';
import Button from '../common/button';
import Icon from '../common/icon';
import IconButton from '../common/icon_button';
import Touchable from '../common/touchable';
import {showActions} from '../sheets/prompts';
import {actionsForNotes} from './note_actions';

const IN_BAR = 6;

const Bar = observer(function ActiveBar({selection, query}) {
  const styles = useStyles();
  // A ticked note may since have been deleted, or have left the list.
  const listed = useNoteIds(query);
  const ids = listed?.filter(id => selection.ids.has(id)) ?? [...selection.ids];
  const count = ids.length;
  const title = t('notes.selected', {count});
  const actions = actionsForNotes(ids, query).map(action => ({
    ...action,
    async onPress() {
      const done = await action.onPress();
      if (done?.isEmpty) {
        Notices.showFailure(t('notes.noneChanged'));
      } else if (done) {
        selection.stop();
      }
    },
  }));

  return (
    <View style={styles.bar}>
      <View style={[styles.row, styles.top]}>
        <IconButton
          icon="close"
          label={t('action.cancel')}
          onPress={selection.stop}
        />
        <AppText role="status" type="strong" style={styles.count}>
          {title}
        </AppText>
        <Button
          kind="link"
          title={t('notes.selectAll')}
          onPress={async () =>
            selection.start(listed ?? (await loadNoteIds(query)))
          }
        />
        <IconButton
          icon="more"
          label={t('notes.more')}
          disabled={count === 0}
          onPress={() => showActions(title, actions.slice(IN_BAR))}
        />
      </View>
      <View style={styles.row}>
        {actions
          .slice(0, IN_BAR)
          .map(({title: name, icon, isDestructive, onPress}) => (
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
          ))}
      </View>
    </View>
  );
});

// What can be done to the ticked notes. Doing it ends the selection.
export default observer(function SelectionBar(props) {
  return props.selection.is_active && <Bar {...props} />;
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
  top: {paddingHorizontal: 4},
  count: {flexGrow: 1},
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingBottom: 8,
  },
}));
