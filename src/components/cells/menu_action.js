import {t} from 'i18next';
import memoize from 'lodash/memoize';

// Each row of a list names its whole menu, and i18next keeps nothing between
// lookups.
const titleOf = memoize(key => t(key));

export const menuAction = (titleKey, icon, onPress) => ({
  title: titleOf(titleKey),
  icon,
  onPress,
});
