import {observer} from 'mobx-react';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {COLUMN, GUTTER} from '../../theme/metrics';
import Button from '../common/button';
import FeedbackDetails from './feedback_details';
import LineCard from './line_card';

const FIRST_LINES = 12;
// The list mounts other lines a moment late, which a fast typist would outrun.
// So up to here, the line that is to take the focus counts among the first.
const MOST_FIRST_LINES = 200;

const keyOf = line => line.key;

// Not a FlashList: that would hand a field that is being typed in to another line.
export default observer(function LineList({form, catalog, tags}) {
  const {t} = useTranslation();
  const list = useRef();
  const lines = form.lines.slice();
  const index = form.focus_index;
  const shownCount = useRef(lines.length);

  useEffect(() => {
    if (index >= MOST_FIRST_LINES) {
      list.current.scrollToIndex({index, animated: false, viewPosition: 0.5});
    }
  }, [index]);

  // Keeps a new last line, and its controls, above the keyboard.
  function followLastLine() {
    if (lines.length === shownCount.current + 1 && index === lines.length - 1) {
      list.current.scrollToEnd({animated: false});
    }
    shownCount.current = lines.length;
  }

  return (
    <FlatList
      ref={list}
      data={lines}
      keyExtractor={keyOf}
      renderItem={({item, index: at}) => (
        <LineCard
          line={item}
          number={at + 1}
          sections={catalog.section}
          tags={tags}
        />
      )}
      initialNumToRender={FIRST_LINES + (index < MOST_FIRST_LINES ? index : 0)}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onContentSizeChange={followLastLine}
      onScrollToIndexFailed={({averageItemLength}) =>
        list.current.scrollToOffset({
          offset: averageItemLength * index,
          animated: false,
        })
      }
      ListHeaderComponent={<FeedbackDetails form={form} catalog={catalog} />}
      ListFooterComponent={
        <Button
          kind="link"
          icon="add"
          title={t('feedback.addLine')}
          style={styles.add}
          onPress={() => form.continueAfter(lines.at(-1))}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  content: {...COLUMN, paddingHorizontal: GUTTER, paddingBottom: GUTTER},
  add: {alignSelf: 'flex-start'},
});
