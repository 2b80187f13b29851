import isEqual from 'lodash/isEqual';
import {memo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {t} from '../../locales/i18n';
import {fixTitle} from '../../wording/agreement_text';
import AppText from '../common/app_text';
import Touchable from '../common/touchable';

const FIRST_FIXES = 3;

const leadOf = fix => t('notes.fix', {tag: fix.tag, title: fixTitle(fix)});

// The start of the first few, so that the notes stay in view, and all after a tap.
export default memo(function SectionFixes({fixes}) {
  const [isWhole, setIsWhole] = useState(false);
  const shown = isWhole ? fixes : fixes.slice(0, FIRST_FIXES);
  const count = fixes.length - shown.length;
  const more = count > 0 ? t('notes.moreFixes', {count}) : '';
  return (
    <Touchable
      label={[...shown.map(fix => leadOf(fix) + fix.text), more].join(' ')}
      aria-expanded={isWhole}
      style={styles.fixes}
      onPress={() => setIsWhole(!isWhole)}>
      {shown.map((fix, place) => (
        <AppText
          key={place}
          type="detail"
          numberOfLines={isWhole ? undefined : 2}>
          <AppText type="label" tone="accentText">
            {leadOf(fix)}
          </AppText>
          {fix.text}
        </AppText>
      ))}
      {more !== '' && (
        <AppText type="detail" tone="muted">
          {more}
        </AppText>
      )}
    </Touchable>
  );
}, isEqual);

const styles = StyleSheet.create({
  fixes: {width: '100%', gap: 4, paddingTop: 4},
});
