import {observer} from 'mobx-react';
import {useState} from 'react';
import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {bringBackLine} from '../../stores/use_cases/feedback_lines';
import {themedStyles} from '../../theme/theme';
import Row from '../cells/row';
import AppText from '../common/app_text';
import Button from '../common/button';
import Icon from '../common/icon';
import Pages from '../common/pages';

const PAGE = 50;
const LONGEST_NAME = 80;

function Piece({form, line}) {
  const styles = useStyles();
  const text = line.summary || line.comment || line.location;
  const title = t('feedback.aside.bringBack');
  return (
    <View style={styles.piece}>
      <View style={styles.texts}>
        <AppText type="small" tone="muted">
          {t([
            `feedback.aside.reason.${line.aside}`,
            'feedback.aside.reason.other',
          ])}
        </AppText>
        <AppText numberOfLines={6}>{text}</AppText>
      </View>
      <Button
        kind="link"
        title={title}
        label={`${title} ${Array.from(text).slice(0, LONGEST_NAME).join('')}`}
        onPress={() => bringBackLine(form, line.key)}
      />
    </View>
  );
}

// What a paste, an import or the writer left out of the notes.
export default observer(function SetAside({form}) {
  const styles = useStyles();
  const [page, setPage] = useState(0);
  const {set_aside: lines, shows_aside: isOpen} = form;
  const start = page < lines.length ? page : 0;
  return (
    lines.length > 0 && (
      <View>
        <Row
          icon="setAside"
          title={t('feedback.aside.title')}
          value={String(lines.length)}
          aria-expanded={isOpen}
          trail={<Icon name={isOpen ? 'up' : 'down'} tone="muted" size={18} />}
          onPress={() => form.update({shows_aside: !isOpen})}
        />
        {isOpen && (
          <>
            <AppText type="detail" tone="muted" style={styles.hint}>
              {t('feedback.aside.hint')}
            </AppText>
            <Pages
              count={lines.length}
              size={PAGE}
              start={start}
              onChange={setPage}
            />
            {lines.slice(start, start + PAGE).map(line => (
              <Piece key={line.key} form={form} line={line} />
            ))}
          </>
        )}
      </View>
    )
  );
});

const useStyles = themedStyles(colors => ({
  hint: {paddingTop: 8},
  piece: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  texts: {flex: 1, minWidth: 160, gap: 2, paddingVertical: 8},
}));
