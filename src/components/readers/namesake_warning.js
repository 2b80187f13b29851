import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {useCatalog} from '../../stores/use_cases/catalog';
import {saveReaderInto} from '../../stores/use_cases/readers';
import {ownName} from '../../wording/entry_name';
import AppText from '../common/app_text';
import Button from '../common/button';
import {namesakesInForm} from './reader_merging';

// Shows under the name while another reader has it too. A new name is
// asked about at Save, so only a stored one needs the button.
export default observer(function NamesakeWarning({projectId, form}) {
  const navigation = useNavigation();
  const [namesake] = namesakesInForm(
    useCatalog({projectId})?.reader ?? [],
    form,
  );
  return (
    namesake && (
      <View style={styles.warning}>
        <AppText role="status" type="detail">
          {t('readers.namesake')}
        </AppText>
        {form.original && !('name' in form.changes) && (
          <Button
            kind="secondary"
            icon="merge"
            title={t('readers.mergeWith', {name: ownName(namesake)})}
            onPress={async () =>
              (await saveReaderInto(form, namesake)) && navigation.goBack()
            }
          />
        )}
      </View>
    )
  );
});

const styles = StyleSheet.create({warning: {gap: 8}});
