import {observer} from 'mobx-react';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {t} from '../../locales/i18n';
import {LIMITS} from '../../rules/limits';
import {COLUMN, GUTTER} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import AppText from '../common/app_text';
import Button from '../common/button';
import IconButton from '../common/icon_button';
import Input from '../common/input';
import ProblemText from '../common/problem_text';

// In the header, where it is in reach from any line.
export const SourceButton = observer(function Toggle({form}) {
  const isOpen = form.shows_source;
  return (
    (isOpen || form.sourceText !== '') && (
      <IconButton
        icon="source"
        tone={isOpen ? 'accentText' : 'muted'}
        label={t(isOpen ? 'feedback.hideSource' : 'feedback.showSource')}
        aria-expanded={isOpen}
        onPress={() => form.update({shows_source: !isOpen})}
      />
    )
  );
});

// What the reader wrote, held in view while the lines scroll below it.
const Panel = observer(function OpenPanel({form}) {
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(form.source_problem !== null);
  return (
    <View style={styles.panel}>
      <View style={styles.bar}>
        <AppText type="label" tone="muted" style={styles.title}>
          {t('feedback.source')}
        </AppText>
        <Button
          kind="link"
          title={t(isEditing ? 'action.done' : 'feedback.editShort')}
          label={t(isEditing ? 'action.done' : 'feedback.editSource')}
          onPress={() => setIsEditing(!isEditing)}
        />
        <Button
          kind="dangerLink"
          title={t('feedback.clearShort')}
          label={t('feedback.clearSource')}
          onPress={() =>
            form.undoably(t('feedback.sourceCleared'), () =>
              form.update({sourceText: ''}),
            )
          }
        />
      </View>
      <ProblemText problem={form.source_problem} style={styles.bar} />
      {isEditing ? (
        <Input
          autoFocus
          multiline
          longest={LIMITS.sourceText}
          label={t('feedback.source')}
          value={form.sourceText}
          style={[styles.text, styles.input]}
          onChangeText={sourceText => form.update({sourceText})}
        />
      ) : (
        <ScrollView
          tabIndex={0}
          style={styles.scroller}
          role="region"
          aria-label={t('feedback.source')}
          contentContainerStyle={styles.text}>
          <AppText selectable>{form.sourceText}</AppText>
        </ScrollView>
      )}
    </View>
  );
});

export default observer(function SourcePanel({form}) {
  return form.shows_source && <Panel form={form} />;
});

const useStyles = themedStyles(colors => ({
  panel: {maxHeight: '45%', borderBottomWidth: 1, borderColor: colors.border},
  bar: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 7,
  },
  title: {flex: 1},
  scroller: {backgroundColor: colors.strip},
  text: {...COLUMN, padding: GUTTER},
  input: {flexShrink: 1, backgroundColor: colors.field},
}));
