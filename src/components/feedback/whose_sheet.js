import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {cleanText} from '../../rules/text';
import {fieldProblem} from '../../wording/field_problem';
import Row from '../cells/row';
import AppText from '../common/app_text';
import Button from '../common/button';
import Field from '../common/field';
import Icon from '../common/icon';
import IconButton from '../common/icon_button';
import ProblemText from '../common/problem_text';
import Sheet, {useCloseSheet} from '../sheets/sheet';

// With no name, an author is the unknown reader.
const problemOf = ({name, isOn}) =>
  isOn && cleanText(name) !== '' ? fieldProblem('readers', 'name', name) : null;

function Author({author, choice, onChange}) {
  const name = author.name || t('none.reader');
  const problem = problemOf(choice);
  return (
    <View>
      <Row
        role="checkbox"
        checked={choice.isOn}
        title={name}
        detail={author.detail}
        lead={
          <Icon
            name={choice.isOn ? 'checked' : 'unchecked'}
            tone={choice.isOn ? 'accentText' : 'muted'}
          />
        }
        onPress={() => onChange({isOn: !choice.isOn})}>
        <IconButton
          icon="edit"
          tone="muted"
          size={18}
          label={t('feedback.whose.rename', {name})}
          onPress={() => onChange({isRenaming: true, isOn: true})}
        />
      </Row>
      {(choice.isRenaming || problem) && (
        <Field
          autoFocus={choice.isRenaming}
          selectTextOnFocus
          autoCorrect={false}
          label={t('feedback.whose.nameOf', {name})}
          value={choice.name}
          problem={problem}
          style={styles.name}
          onChangeText={typed => onChange({name: typed, isRenaming: true})}
        />
      )}
    </View>
  );
}

// Asks whose comments or messages to take, and what each reader is called.
export default function WhoseSheet({title, message, authors}) {
  const close = useCloseSheet();
  const [choices, setChoices] = useState(() =>
    authors.map(({name}) => ({name, isOn: true})),
  );
  const chosen = authors.flatMap((author, index) =>
    choices[index].isOn
      ? {...author, name: cleanText(choices[index].name)}
      : [],
  );
  const changeAt = index => changes =>
    setChoices(
      choices.map((choice, at) =>
        at === index ? {...choice, ...changes} : choice,
      ),
    );
  return (
    <Sheet title={title} holdsText={choices.some(choice => choice.isRenaming)}>
      {message && <AppText>{message}</AppText>}
      {authors.length > 1 && (
        <AppText tone="muted">{t('feedback.whose.hint')}</AppText>
      )}
      <View>
        {authors.map((author, index) => (
          <Author
            key={index}
            author={author}
            choice={choices[index]}
            onChange={changeAt(index)}
          />
        ))}
      </View>
      <ProblemText
        problem={
          chosen.length === 0 ? {message: t('feedback.whose.none')} : null
        }
      />
      <Button
        title={t('feedback.whose.add')}
        disabled={chosen.length === 0 || choices.some(problemOf)}
        onPress={() => close(chosen)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({name: {paddingVertical: 8}});
