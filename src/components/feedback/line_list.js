import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import {computed} from 'mobx';
import {observer} from 'mobx-react';
import {useCallback, useMemo, useRef} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {
  continueAfter,
  removeUnmarked,
} from '../../stores/use_cases/feedback_lines';
import {COLUMN, GUTTER} from '../../theme/metrics';
import Button from '../common/button';
import Pages from '../common/pages';
import {ScrollerContext} from '../common/use_reveal';
import FeedbackDetails from './feedback_details';
import LineCard from './line_card';
import SetAside from './set_aside';

// The list mounts all but its first lines a moment late, which a fast typist
// would outrun. So its first lines reach past the one that is to take the
// focus, and pages keep that number small.
const FIRST_LINES = 5;
const PAGE = 200;

const keyOf = row => row.key;

// Each row watches its own line, so that typing draws neither the list nor the rest.
const LineRow = observer(function Row({lineKey, ...props}) {
  const {form} = props;
  const state = useMemo(
    () => computed(() => form.stateOf(lineKey), {equals: isEqual}),
    [form, lineKey],
  ).get();
  return state.line && <LineCard {...props} {...state} />;
});

const Footer = observer(function ListFooter({form, nextStart}) {
  return (
    <View>
      <View style={styles.actions}>
        {nextStart ? (
          <Button
            kind="link"
            icon="forward"
            title={t('feedback.nextPage')}
            onPress={() => form.update({focus_index: nextStart})}
          />
        ) : (
          <Button
            kind="link"
            icon="add"
            title={t('feedback.addLine')}
            onPress={() => continueAfter(form, form.shown.at(-1).key)}
          />
        )}
        {form.has_chatter && (
          <Button
            kind="link"
            title={t('feedback.removeUntagged')}
            style={styles.remove}
            onPress={() => removeUnmarked(form)}
          />
        )}
      </View>
      <SetAside form={form} />
    </View>
  );
});

// Not a FlashList: that would hand a field that is being typed in to another line.
export default observer(function LineList({form, catalog}) {
  const list = useRef();
  const getScroller = useCallback(() => list.current.getNativeScrollRef(), []);
  const rows = form.rows.get();
  const count = rows.length;
  const shownCount = useRef(count);
  const index = Math.min(form.focus_index, count - 1);
  const start = index - (index % PAGE);

  // The field scrolls to the end of a paste, and the review starts at its top.
  const showPaste = useCallback(
    at =>
      requestAnimationFrame(() =>
        list.current?.scrollToIndex({
          index: at % PAGE,
          viewPosition: 0.5,
          animated: false,
        }),
      ),
    [],
  );

  // Keeps a new last line, and its controls, above the keyboard.
  function followLastLine() {
    if (count === shownCount.current + 1 && index === count - 1) {
      list.current.scrollToEnd({animated: false});
    }
    shownCount.current = count;
  }

  return (
    <ScrollerContext value={getScroller}>
      <Pages
        count={count}
        size={PAGE}
        start={start}
        onChange={from => form.update({focus_index: from})}
      />
      <FlatList
        key={start}
        ref={list}
        data={rows.slice(start, start + PAGE)}
        keyExtractor={keyOf}
        renderItem={({item, index: at}) => (
          <LineRow
            form={form}
            catalog={catalog}
            lineKey={item.key}
            number={start + at + 1}
            runLength={item.runLength}
            onPasted={showPaste}
          />
        )}
        initialNumToRender={FIRST_LINES + index - start}
        maxToRenderPerBatch={FIRST_LINES}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onContentSizeChange={followLastLine}
        onScrollToIndexFailed={noop}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          start === 0 ? (
            <FeedbackDetails form={form} catalog={catalog} />
          ) : (
            <View />
          )
        }
        ListFooterComponent={
          <Footer
            form={form}
            nextStart={start + PAGE < count && start + PAGE}
          />
        }
      />
    </ScrollerContext>
  );
});

const styles = StyleSheet.create({
  content: {...COLUMN, paddingHorizontal: GUTTER, paddingBottom: GUTTER},
  remove: {maxWidth: '100%'},
  header: {marginBottom: 7},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
