import partition from 'lodash/partition';
import {useState} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {newReader} from '../../intake/authors';
import {t} from '../../locales/i18n';
import {cleanText, nameKey} from '../../rules/text';
import {closeMatches} from '../../utils/close_names';
import {ownName} from '../../wording/entry_name';
import {fieldProblem} from '../../wording/field_problem';
import Row from '../cells/row';
import AppText from '../common/app_text';
import Button from '../common/button';
import Field from '../common/field';
import Icon from '../common/icon';
import IconButton from '../common/icon_button';
import ProblemText from '../common/problem_text';
import Sheet, {useCloseSheet} from '../sheets/sheet';

const MOST_OFFERS = 2;

// With no name, an author is the unknown reader.
const problemOf = ({reader, isOn}) =>
  isOn && reader ? fieldProblem('readers', 'name', reader.name) : null;

function readerNamed(typed, readers) {
  const name = cleanText(typed);
  const known = readers.find(reader => nameKey(reader.name) === nameKey(name));
  return name === '' ? null : (known ?? newReader(name));
}

function describe({label, reader, fresh, known, wasLeftOut}, kind) {
  const name = reader ? ownName(reader) : t('none.reader');
  const isOther =
    !reader?.anonymous && nameKey(label) !== nameKey(reader?.name ?? '');
  const counted = known > 0 ? 'new' : 'count';
  return {
    title: (isOther && label) || name,
    detail: [
      t(`feedback.whose.${counted}`, {context: kind, count: fresh}),
      known > 0 && t('feedback.whose.known', {count: known}),
      wasLeftOut && t('feedback.whose.leftOut'),
      isOther && t('feedback.whose.as', {name}),
    ]
      .filter(Boolean)
      .join(', '),
  };
}

function Author({author, kind, readers, onChange}) {
  const {reader, isOn, typed} = author;
  const {title, detail} = describe(author, kind);
  const problem = problemOf(author);
  const isNew =
    reader && !reader.anonymous && !readers.some(({id}) => id === reader.id);
  const offers = isOn && isNew ? closeMatches(readers, reader.name) : [];
  return (
    <View>
      <Row
        role="checkbox"
        checked={isOn}
        title={title}
        detail={detail}
        lead={
          <Icon
            name={isOn ? 'checked' : 'unchecked'}
            tone={isOn ? 'accentText' : 'muted'}
          />
        }
        onPress={() => onChange({isOn: !isOn})}>
        <IconButton
          icon="edit"
          tone="muted"
          size={18}
          label={t('feedback.whose.rename', {name: title})}
          onPress={() => onChange({typed: reader?.name ?? '', isOn: true})}
        />
      </Row>
      {(typed !== undefined || problem) && (
        <Field
          autoFocus={typed !== undefined}
          selectTextOnFocus
          autoCorrect={false}
          label={t('feedback.whose.nameOf', {name: author.label || title})}
          value={typed ?? reader.name}
          problem={problem}
          style={styles.name}
          onChangeText={text =>
            onChange({typed: text, reader: readerNamed(text, readers)})
          }
        />
      )}
      {offers.slice(0, MOST_OFFERS).map(known => (
        <Row
          key={known.id}
          icon="reader"
          tone="accentText"
          title={t('feedback.whose.sameAs', {name: ownName(known)})}
          onPress={() => onChange({reader: known, typed: undefined})}
        />
      ))}
    </View>
  );
}

// Asks whose remarks to take, and which reader each author is. The answer is
// `{authors, leftOut}`, or `{areCharacters}`.
export default function WhoseSheet({message, mayBeCharacters, ...props}) {
  const {kind, readers} = props;
  const close = useCloseSheet();
  const {height} = useWindowDimensions();
  const [all, setAll] = useState(() =>
    props.authors.map(author => ({...author, isOn: !author.wasLeftOut})),
  );
  const [authors, leftOut] = partition(all, 'isOn');
  const intro = [message, all.length > 1 && t('feedback.whose.hint')]
    .filter(Boolean)
    .join('\n\n');
  const renderAuthor = ({item, index}) => (
    <Author
      author={item}
      kind={kind}
      readers={readers}
      onChange={changes =>
        setAll(
          all.map((one, at) => (at === index ? {...one, ...changes} : one)),
        )
      }
    />
  );
  return (
    <Sheet
      hasList
      title={t('feedback.whose.title', {context: kind})}
      holdsText={all.some(author => author.typed !== undefined)}>
      <FlatList
        data={all}
        renderItem={renderAuthor}
        keyboardShouldPersistTaps="handled"
        style={[styles.list, {maxHeight: height * 0.6}]}
        ListHeaderComponent={
          intro ? <AppText tone="muted">{intro}</AppText> : null
        }
      />
      {authors.length === 0 && (
        <ProblemText problem={{message: t('feedback.whose.none')}} />
      )}
      <Button
        title={t('feedback.whose.add')}
        disabled={authors.length === 0 || all.some(problemOf)}
        onPress={() => close({authors, leftOut})}
      />
      {mayBeCharacters && (
        <Button
          kind="secondary"
          title={t('feedback.whose.characters')}
          onPress={() => close({areCharacters: true})}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0, flexShrink: 1},
  name: {paddingVertical: 8},
});
