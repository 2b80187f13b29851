import {useLayoutEffect, useMemo, useRef} from 'react';
import {t} from '../../locales/i18n';
import Button from '../common/button';
import HeaderOptions from './header_options';

// The header is drawn apart from the form, and should not be on each keystroke.
export default function FormHeader({title, onSave, children}) {
  const save = useRef(onSave);
  useLayoutEffect(() => {
    save.current = onSave;
  });
  const button = useMemo(
    () => (
      <>
        {children}
        <Button
          kind="link"
          title={t('action.save')}
          onPress={() => save.current()}
        />
      </>
    ),
    [children],
  );
  return <HeaderOptions title={title}>{button}</HeaderOptions>;
}
