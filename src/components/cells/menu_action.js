import {t} from '../../locales/i18n';

// One item of a More sheet, a long-press menu or a selection bar.
export const menuAction = (titleKey, icon, onPress) => ({
  title: t(titleKey),
  icon,
  isDestructive: icon === 'delete',
  onPress,
});
