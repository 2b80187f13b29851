import sumBy from 'lodash/sumBy';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {
  addMissingChapters,
  useMissingChapters,
} from '../../stores/use_cases/word';
import {GUTTER} from '../../theme/metrics';
import Banner from '../common/banner';
import Button from '../common/button';

export default observer(function MissingChapters({form, sections}) {
  const runs = useMissingChapters(form, sections);
  const count = sumBy(runs, run => run.names.length);
  const [isAdding, setIsAdding] = useState(false);

  async function add() {
    setIsAdding(true);
    await addMissingChapters(form, runs);
    setIsAdding(false);
  }

  return (
    count > 0 && (
      <View style={styles.band}>
        <Banner icon="section" message={t('word.missing', {count})}>
          <Button
            kind="link"
            title={t('word.addChapters', {count})}
            disabled={isAdding}
            onPress={add}
          />
        </Banner>
      </View>
    )
  );
});

const styles = StyleSheet.create({band: {marginHorizontal: -GUTTER}});
