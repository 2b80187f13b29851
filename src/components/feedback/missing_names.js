import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {missingNames} from '../../intake/missing_names';
import {t} from '../../locales/i18n';
import {useWaiting} from '../../stores/use_cases/feedback_form';
import {addMissingNames} from '../../stores/use_cases/intake';
import {GUTTER} from '../../theme/metrics';
import Banner from '../common/banner';
import Button from '../common/button';

// Offers the sections and drafts that this form, or one behind it, waits for.
export default observer(function MissingNames({form, catalog}) {
  const missing = missingNames(
    catalog,
    form.wanted.get(),
    useWaiting(form).wanted,
  );
  const facets = ['section', 'draft'].filter(facet => missing[facet][0]);
  const count = missing.section.length + missing.draft.length;
  const names = facets
    .map(facet =>
      t(`feedback.missing.${facet}`, {count: missing[facet].length}),
    )
    .join(t('feedback.missing.and'));
  return (
    count > 0 && (
      <View style={styles.band}>
        <Banner
          icon="section"
          message={t('feedback.missing.message', {count, names})}>
          <Button
            actsOnce
            kind="link"
            title={t(`feedback.missing.add.${facets.join('')}`, {count})}
            onPress={() =>
              addMissingNames(form, t('feedback.missing.added', {names}))
            }
          />
        </Banner>
      </View>
    )
  );
});

const styles = StyleSheet.create({band: {marginHorizontal: -GUTTER}});
