import {observer} from 'mobx-react';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {t} from '../../locales/i18n';
import {COLUMN, GUTTER} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import AppText from '../common/app_text';
import Button from '../common/button';

// What the reader wrote, held in view while the lines scroll below it.
export default observer(function SourcePanel({form}) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    form.sourceText !== '' && (
      <View style={styles.panel}>
        <Button
          kind="link"
          icon="source"
          title={t(isOpen ? 'feedback.hideSource' : 'feedback.showSource')}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
        />
        {isOpen && (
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
    )
  );
});

const useStyles = themedStyles(colors => ({
  panel: {
    maxHeight: '40%',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  scroller: {backgroundColor: colors.strip},
  text: {...COLUMN, padding: GUTTER},
}));
