import {t} from 'i18next';
import memoize from 'lodash/memoize';

// A text that takes no values. Each row of a list names its whole menu, and
// i18next keeps nothing between lookups.
export const fixedText = memoize(key => t(key));
