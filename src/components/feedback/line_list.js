import {observer} from 'mobx-react';
import {useRef} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {t} from '../../locales/i18n';
import {COLUMN, GUTTER} from '../../theme/metrics';
import Button from '../common/button';
import Pages from '../common/pages';
import FeedbackDetails from './feedback_details';
import LineCard from './line_card';

// The list mounts all but its first lines a moment late, which a fast typist
// would outrun. So its first lines reach past the one that is to take the
// focus, and pages keep that number small.
const FIRST_LINES = 5;
const PAGE = 200;

const keyOf = line => line.key;

// Not a FlashList: that would hand a field that is being typed in to another line.
export default observer(function LineList({form, catalog, tags}) {
  const list = useRef();
  const count = form.lines.length;
  const shownCount = useRef(count);
  const index = Math.min(form.focus_index, count - 1);
  const start = index - (index % PAGE);

  // Keeps a new last line, and its controls, above the keyboard.
  function followLastLine() {
    if (count === shownCount.current + 1 && index === count - 1) {
      list.current.scrollToEnd({animated: false});
    }
    shownCount.current = count;
  }

  return (
    <>
      <Pages
        count={count}
        size={PAGE}
        start={start}
        onChange={from => form.update({focus_index: from})}
      />
      <FlatList
        key={start}
        ref={list}
        data={form.lines.slice(start, start + PAGE)}
        keyExtractor={keyOf}
        renderItem={({item, index: at}) => (
          <LineCard
            line={item}
            number={start + at + 1}
            sections={catalog.section}
            tags={tags}
          />
        )}
        initialNumToRender={FIRST_LINES + index - start}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onContentSizeChange={followLastLine}
        ListHeaderComponent={
          start === 0 ? <FeedbackDetails form={form} catalog={catalog} /> : null
        }
        ListFooterComponent={
          start + PAGE < count ? (
            <Button
              kind="link"
              icon="forward"
              title={t('feedback.nextPage')}
              style={styles.add}
              onPress={() => form.update({focus_index: start + PAGE})}
            />
          ) : (
            <Button
              kind="link"
              icon="add"
              title={t('feedback.addLine')}
              style={styles.add}
              onPress={() => form.continueAfter(form.lines.at(-1))}
            />
          )
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  content: {...COLUMN, paddingHorizontal: GUTTER, paddingBottom: GUTTER},
  add: {alignSelf: 'flex-start'},
});
