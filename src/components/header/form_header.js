import {useLayoutEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../common/button';
import HeaderOptions from './header_options';

// The header is drawn apart from the form, and should not be on each keystroke.
export default function FormHeader({title, onSave}) {
  const {t} = useTranslation();
  const save = useRef(onSave);
  useLayoutEffect(() => {
    save.current = onSave;
  });
  const button = useMemo(
    () => (
      <Button
        kind="link"
        title={t('action.save')}
        onPress={() => save.current()}
      />
    ),
    [t],
  );
  return <HeaderOptions title={title}>{button}</HeaderOptions>;
}
