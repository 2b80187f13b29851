import {observer} from 'mobx-react';
import {memo, useEffect, useMemo, useState} from 'react';
import EmptyState from '../../components/common/empty_state';
import {
  HiddenNotes,
  UnsavedForms,
} from '../../components/projects/project_banners';
import ProjectDescription from '../../components/projects/project_description';
import ProjectHeader from '../../components/projects/project_header';
import TabBar from '../../components/tabs/tab_bar';
import {readCatalog} from '../../db/catalog';
import {t} from '../../locales/i18n';
import {viewOf} from '../../stores/ProjectViews';
import {useRead} from '../../stores/use_read';
import Agreement from '../agreement/Agreement';
import Files from '../files/Files';
import Notes from '../notes/Notes';
import Subprojects from '../projects/Subprojects';
import Readers from '../readers/Readers';
import Covered from './Covered';
import Tabs from './TabNavigator';

const TABS = [
  {name: 'Notes', icon: 'notes', Screen: Notes},
  {name: 'Agreement', icon: 'agreement', Screen: Agreement},
  {name: 'Files', icon: 'file', Screen: Files},
  {name: 'Readers', icon: 'readers', Screen: Readers},
  {name: 'Subprojects', icon: 'subprojects', Screen: Subprojects},
];

const tabBar = props => <TabBar {...props} />;
const cover = ({children}) => <Covered>{children}</Covered>;

// The other tabs are drawn behind the first while the user is still reading it.
const DRAW_AHEAD_MS = 400;

const TabScreens = memo(function Screens({view}) {
  const [lazy, setLazy] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setLazy(false), DRAW_AHEAD_MS);
    return () => clearTimeout(timer);
  }, []);

  const screens = useMemo(
    () =>
      TABS.map(({name, icon, Screen}) => {
        const screen = <Screen view={view} />;
        return (
          <Tabs.Screen
            key={name}
            name={name}
            options={{title: t(`tabs.${name}`), icon}}>
            {() => screen}
          </Tabs.Screen>
        );
      }),
    [view],
  );

  return (
    <Tabs.Navigator
      backBehavior="none"
      tabBar={tabBar}
      screenLayout={cover}
      screenOptions={{headerShown: false, lazy}}>
      {screens}
    </Tabs.Navigator>
  );
});

export default observer(function ProjectTabs({route}) {
  const {projectId} = route.params;
  const view = viewOf(projectId);
  const project = useRead(readCatalog, view.scope)?.project;

  return project === null ? (
    <EmptyState
      icon="project"
      title={t('projects.goneTitle')}
      message={t('projects.goneMessage')}
    />
  ) : (
    <>
      <ProjectHeader projectId={projectId} title={project?.title ?? ''} />
      <ProjectDescription text={project?.description ?? ''} />
      <UnsavedForms projectId={projectId} />
      <HiddenNotes view={view} />
      <TabScreens view={view} />
    </>
  );
});
