import {attribute, isOn, valueOf} from './xml';

const BODY_LEVEL = 9;
const TITLE_LEVEL = -1;
const MOST_ANCESTORS = 10;

// Handlers that write, to what `target()` gives, the formatting that may mark a
// chapter. Styles and paragraphs say it in the same elements.
export function formatHandlers(target) {
  const sets = (field, read) => attributes => {
    const format = target();
    if (format) {
      format[field] = read(valueOf(attributes));
    }
  };
  return {
    outlineLvl: sets('level', level =>
      Number(level) < BODY_LEVEL ? Number(level) : null,
    ),
    jc: sets('isCentered', alignment => alignment === 'center'),
    b: sets('isBold', isOn),
    caps: sets('isCapitals', isOn),
    numId: sets('listId', id => id !== '0' && id),
    ilvl: sets('listLevel', Number),
    pStyle: sets('styleId', id => id),
    basedOn: sets('styleId', id => id),
  };
}

// A style's id is translated with Word, but a built-in style's name is not.
function formatByName(name = '') {
  const [, number] = /^heading ?([1-9])$/i.exec(name) ?? [];
  if (number) {
    return {level: number - 1};
  }
  if (/^(?:toc|contents)/i.test(name)) {
    return {isContents: true};
  }
  if (/^chapter[ _-]?(?:title|heading|head|name|number)?$/i.test(name)) {
    return {level: 0};
  }
  return /^title$/i.test(name) ? {level: TITLE_LEVEL} : {};
}

// Gives a function from a paragraph's own format to that with its style's.
export async function readStyles(parse, entry) {
  const styles = new Map();
  let current = null;
  const open = {
    ...formatHandlers(() => current),
    style(attributes) {
      current = {};
      styles.set(attribute(attributes, 'styleId'), current);
    },
    name: attributes =>
      current && Object.assign(current, formatByName(valueOf(attributes))),
  };
  await parse(entry, {
    open,
    close: {style: () => (current = null)},
    skipped: ['latentStyles', 'tblStylePr'],
  });

  function withStyle(format, depth = 0) {
    const {styleId} = format;
    if (!styleId || depth > MOST_ANCESTORS) {
      return format;
    }
    const style = styles.get(styleId) ?? formatByName(styleId);
    return {...withStyle(style, depth + 1), ...format};
  }
  return withStyle;
}
