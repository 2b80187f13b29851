import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {observer} from 'mobx-react';
import {memo} from 'react';
import EmptyState from '../../components/common/empty_state';
import InertWhileCovered from '../../components/common/inert';
import FilterStrip from '../../components/filters/filter_strip';
import {
  HiddenNotes,
  UnsavedForms,
} from '../../components/projects/project_banners';
import ProjectDescription from '../../components/projects/project_description';
import ProjectHeader from '../../components/projects/project_header';
import {tabBarWithNotices} from '../../components/tabs/tab_bar';
import {t} from '../../locales/i18n';
import {viewOf} from '../../stores/ProjectViews';
import {useCatalog} from '../../stores/use_cases/catalog';
import Agreement from '../agreement/Agreement';
import Files from '../files/Files';
import Notes from '../notes/Notes';
import Subprojects from '../projects/Subprojects';
import Readers from '../readers/Readers';

const TABS = [
  {name: 'Notes', icon: 'notes', Screen: Notes},
  {name: 'Agreement', icon: 'agreement', Screen: Agreement},
  {name: 'Files', icon: 'file', Screen: Files},
  {name: 'Readers', icon: 'readers', Screen: Readers},
  {name: 'Subprojects', icon: 'subprojects', Screen: Subprojects},
];

const Tabs = createBottomTabNavigator();

const cover = ({children}) => <InertWhileCovered>{children}</InertWhileCovered>;

const TabScreens = memo(function Screens({view}) {
  const underStrip = ({state, children}) => (
    <>
      <FilterStrip view={view} tab={state.routes[state.index].name} />
      {children}
    </>
  );
  return (
    <Tabs.Navigator
      backBehavior="none"
      layout={underStrip}
      tabBar={tabBarWithNotices}
      screenLayout={cover}
      screenOptions={{headerShown: false}}>
      {TABS.map(({name, icon, Screen}) => {
        const screen = <Screen view={view} />;
        return (
          <Tabs.Screen
            key={name}
            name={name}
            options={{title: t(`tabs.${name}`), icon}}>
            {() => screen}
          </Tabs.Screen>
        );
      })}
    </Tabs.Navigator>
  );
});

export default observer(function ProjectTabs({route}) {
  const {projectId} = route.params;
  const view = viewOf(projectId);
  const project = useCatalog(view.scope)?.project;

  return project === null ? (
    <EmptyState icon="project" textKey="projects.gone" />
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
