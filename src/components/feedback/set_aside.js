import truncate from 'lodash/truncate';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {t} from '../../locales/i18n';
import {bringBackLine} from '../../stores/use_cases/feedback_lines';
import Row from '../cells/row';
import Button from '../common/button';
import Icon from '../common/icon';
import Pages from '../common/pages';

const PAGE = 50;
const LONGEST_SHOWN = 200;

function Piece({form, line}) {
  const text = truncate(line.summary || line.comment || line.location, {
    length: LONGEST_SHOWN,
    omission: '…',
  });
  const title = t('feedback.aside.bringBack');
  const reasons = [line.aside, 'other'];
  return (
    <Row
      title={text}
      detail={t(reasons.map(key => `feedback.aside.reason.${key}`))}>
      <Button
        kind="link"
        title={title}
        label={`${title} ${text}`}
        onPress={() => bringBackLine(form, line.key)}
      />
    </Row>
  );
}

// What a paste, an import or the writer left out of the notes.
export default observer(function SetAside({form}) {
  const [page, setPage] = useState(0);
  const {set_aside: lines, shows_aside: isOpen} = form;
  const start = page < lines.length ? page : 0;
  return (
    lines.length > 0 && (
      <>
        <Row
          icon="setAside"
          title={t('feedback.aside.title')}
          value={String(lines.length)}
          detail={isOpen && t('feedback.aside.hint')}
          aria-expanded={isOpen}
          trail={<Icon name={isOpen ? 'up' : 'down'} tone="muted" size={18} />}
          onPress={() => form.update({shows_aside: !isOpen})}
        />
        {isOpen && (
          <>
            <Pages
              count={lines.length}
              size={PAGE}
              start={start}
              onChange={setPage}
            />
            {lines.slice(start, start + PAGE).map(line => (
              <Piece key={line.key} form={form} line={line} />
            ))}
          </>
        )}
      </>
    )
  );
});
