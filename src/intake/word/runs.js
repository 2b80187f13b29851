import merge from 'lodash/merge';
import {attribute} from './xml';

// Word's autocorrect writes these in a symbol font.
const SYMBOLS = new Map([
  ['F04A', '🙂'],
  ['F04B', '😐'],
  ['F04C', '🙁'],
  ['F0DF', '←'],
  ['F0E0', '→'],
]);

// `Choice` says again, in newer markup, what the `Fallback` beside it says.
// `tabs` are tab stops, `rt` is a pronunciation, and the rest is former formatting.
const SKIPPED = ['Choice', 'tabs', 'rt', 'pPrChange', 'rPrChange'];

// Adds to `handlers` those that turn runs into text. What a tracked change
// deleted or moved away goes to `onRemoved`, after `onChange(true)`.
export function withText(handlers, {onText, onRemoved, onChange}) {
  let isInText = false;
  let removals = 0;
  const emit = text => (removals > 0 ? onRemoved : onText)?.(text);
  const startText = () => (isInText = true);
  const endText = () => (isInText = false);
  const endRemoval = () => (removals -= 1);

  function startRemoval() {
    removals += 1;
    onChange?.(true);
  }

  return merge(
    {
      skipped: SKIPPED,
      text: text => isInText && emit(text),
      open: {
        t: startText,
        delText: startText,
        tab: () => emit('\t'),
        br: () => emit('\n'),
        cr: () => emit('\n'),
        noBreakHyphen: () => emit('-'),
        sym: attributes =>
          emit(SYMBOLS.get(attribute(attributes, 'char')?.toUpperCase()) ?? ''),
        ins: () => onChange?.(false),
        del: startRemoval,
        moveFrom: startRemoval,
      },
      close: {
        t: endText,
        delText: endText,
        del: endRemoval,
        moveFrom: endRemoval,
      },
    },
    handlers,
  );
}
