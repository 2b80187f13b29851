import {useState} from 'react';
import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';
import {holdsNotes, ROLES} from '../../intake/table/columns';
import {rowsLeftOut} from '../../intake/table/remarks';
import {t} from '../../locales/i18n';
import Row from '../cells/row';
import AppText from '../common/app_text';
import Button from '../common/button';
import Icon from '../common/icon';
import ProblemText from '../common/problem_text';
import OptionList from '../sheets/option_list';
import Sheet, {useCloseSheet} from '../sheets/sheet';

const SHOWN_CHARACTERS = 90;

const shortened = text =>
  text.length > SHOWN_CHARACTERS
    ? `${Array.from(text.slice(0, SHOWN_CHARACTERS)).slice(0, -1).join('')}…`
    : text;

const sampleOf = texts =>
  shortened(texts.slice(0, 3).join(' · ').replace(/\s+/g, ' '));

const titleOf = ({heading, index}) =>
  shortened(heading) || t('table.column', {number: index + 1});

// Lists a table's columns, each with a role that the writer can change. Its
// answer is `{columns}`, or for a paste that is no table `{isText: true}`.
export default function ColumnsSheet({table, isPasted}) {
  const close = useCloseSheet();
  const {height} = useWindowDimensions();
  const [columns, setColumns] = useState(table.columns);
  const [edited, setEdited] = useState(null);

  if (edited) {
    const setRole = role => {
      setColumns(columns.map(one => (one === edited ? {...one, role} : one)));
      setEdited(null);
    };
    return (
      <Sheet title={titleOf(edited)} hasList holdsText>
        <Row
          icon="back"
          tone="accentText"
          title={t('table.allColumns')}
          onPress={() => setEdited(null)}
        />
        <OptionList
          options={ROLES.map(id => ({id, title: t(`table.role.${id}`)}))}
          chosenIds={() => [edited.role]}
          onPress={setRole}
        />
      </Sheet>
    );
  }

  const hasNotes = columns.some(holdsNotes);
  const leftOut = [...table.above, ...rowsLeftOut({...table, columns})];
  return (
    <Sheet title={t('table.title')} hasList holdsText>
      <AppText tone="muted">
        {t('table.hint', {count: table.rows.length})}
      </AppText>
      <FlatList
        data={columns}
        keyExtractor={column => `${column.index}`}
        style={[styles.list, {maxHeight: height * 0.55}]}
        renderItem={({item}) => (
          <Row
            title={titleOf(item)}
            tone={item.role === 'skip' ? 'muted' : undefined}
            value={t(`table.role.${item.role}`)}
            detail={sampleOf(item.cells)}
            trail={<Icon name="down" tone="muted" size={18} />}
            onPress={() => setEdited(item)}
          />
        )}
      />
      {hasNotes && leftOut.length > 0 && (
        <AppText type="detail" tone="muted">
          {t('table.leftOut', {
            count: leftOut.length,
            sample: sampleOf(leftOut.map(row => row.filter(Boolean).join(' '))),
          })}
        </AppText>
      )}
      <ProblemText problem={hasNotes ? null : {message: t('table.noNotes')}} />
      <Button
        title={t('table.continue')}
        disabled={!hasNotes}
        onPress={() => close({columns})}
      />
      {isPasted && (
        <Button
          kind="link"
          title={t('table.isText')}
          onPress={() => close({isText: true})}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({list: {flexGrow: 0, flexShrink: 1}});
