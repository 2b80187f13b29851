import truncate from 'lodash/truncate';
import uniqBy from 'lodash/uniqBy';
import {t} from '../../locales/i18n';
import {
  dismissRevivals,
  keepApart,
  useNamesakeMerges,
  useOverwrittenTexts,
  useRevivals,
} from '../../stores/use_cases/overwritten';
import Banner from '../common/banner';
import Button from '../common/button';
import {Dismiss, LinkTo} from './banner_links';

// A banner doesn't scroll, and a long name would push its button off the screen.
const shorten = name => truncate(name, {length: 40, omission: '…'});

// Names the first row and its project, and counts the others.
function RowsBanner({kind, icon, news, children}) {
  const [{tableName, name, project}, ...others] = uniqBy(news, 'rowId');
  const item = t(`news.what.${tableName}`, {
    name: shorten(name ?? t('none.reader')),
  });
  const what = project
    ? t('news.inProject', {item, project: shorten(project)})
    : item;
  const message = [
    t(`news.${kind}`, {what}),
    others.length > 0 && t(`news.${kind}Too`, {count: others.length}),
  ];
  return (
    <Banner icon={icon} message={message.filter(Boolean).join(' ')}>
      {children}
      <Dismiss onPress={() => dismissRevivals(news)} />
    </Banner>
  );
}

// What sync did where two devices' changes met.
export default function MergeNews() {
  const count = useOverwrittenTexts().length;
  const revivals = useRevivals();
  const joins = useNamesakeMerges();
  const keepFirstApart = () =>
    keepApart(joins.filter(({rowId}) => rowId === joins[0].rowId));
  return (
    <>
      {count > 0 && (
        <Banner icon="alert" message={t('overwritten.news', {count})}>
          <LinkTo screen="Settings" title={t('overwritten.review')} />
        </Banner>
      )}
      {revivals.length > 0 && (
        <RowsBanner kind="revived" icon="restore" news={revivals} />
      )}
      {joins.length > 0 && (
        <RowsBanner kind="joined" icon="sync" news={joins}>
          <Button
            actsOnce
            kind="link"
            title={t('news.keepApart')}
            onPress={keepFirstApart}
          />
        </RowsBanner>
      )}
    </>
  );
}
