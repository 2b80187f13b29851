import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {exportCsv, useExportable} from '../../stores/use_cases/export';
import GroupHeading from '../cells/group_heading';
import Row from '../cells/row';
import AppText from '../common/app_text';
import {choose} from '../sheets/prompts';
import {optionFor} from '../sheets/pickers';

export default function ExportRows() {
  const projects = useExportable();
  const [isExporting, setIsExporting] = useState(false);

  async function exportOne() {
    const id =
      projects.length === 1
        ? projects[0].id
        : await choose({
            title: t('export.choose'),
            options: projects.map(optionFor),
          });
    if (id) {
      setIsExporting(true);
      await exportCsv(projects.find(project => project.id === id));
      setIsExporting(false);
    }
  }

  const about = projects?.length === 0 ? 'export.noProjects' : 'export.detail';
  return (
    <View>
      <GroupHeading title={t('export.title')} />
      <Row
        actsOnce
        icon="export"
        title={t('export.action')}
        disabled={isExporting || !projects?.length}
        onPress={exportOne}
      />
      <AppText role="status" type="detail" tone="muted" style={styles.about}>
        {t(isExporting ? 'export.running' : about)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({about: {paddingTop: 6}});
