import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import MoreButton from '../../components/cells/more_button';
import EmptyState from '../../components/common/empty_state';
import IconButton from '../../components/common/icon_button';
import HeaderOptions from '../../components/header/header_options';
import {editProjectAction} from '../../components/projects/project_actions';
import {
  HiddenNotes,
  UnsavedForms,
} from '../../components/projects/project_banners';
import ProjectDescription from '../../components/projects/project_description';
import TabBar from '../../components/tabs/tab_bar';
import {readCatalog} from '../../db/catalog';
import {viewOf} from '../../stores/ProjectViews';
import {useRead} from '../../stores/use_read';
import Agreement from '../agreement/Agreement';
import Files from '../files/Files';
import Notes from '../notes/Notes';
import Subprojects from '../projects/Subprojects';
import Readers from '../readers/Readers';
import Covered from './Covered';

const Tabs = createBottomTabNavigator();

const TABS = [
  {name: 'Notes', icon: 'notes', Screen: Notes},
  {name: 'Agreement', icon: 'agreement', Screen: Agreement},
  {name: 'Files', icon: 'file', Screen: Files},
  {name: 'Readers', icon: 'readers', Screen: Readers},
  {name: 'Subprojects', icon: 'subprojects', Screen: Subprojects},
];

const tabBar = props => <TabBar {...props} />;
const cover = ({children}) => <Covered>{children}</Covered>;

export default observer(function ProjectTabs({navigation, route}) {
  const {t} = useTranslation();
  const {projectId} = route.params;
  const view = viewOf(projectId);
  const project = useRead(readCatalog, view.scope)?.project;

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
    [t, view],
  );

  if (project === null) {
    return (
      <EmptyState
        icon="project"
        title={t('projects.goneTitle')}
        message={t('projects.goneMessage')}
      />
    );
  }
  const actions = [
    editProjectAction(navigation, projectId),
    {
      title: t('tags.manage'),
      icon: 'tag',
      onPress: () => navigation.navigate('Tags', {projectId}),
    },
  ];
  return (
    <>
      <HeaderOptions title={project?.title ?? ''}>
        <IconButton
          icon="section"
          label={t('outline.title')}
          onPress={() => navigation.navigate('Outline', {projectId})}
        />
        <MoreButton name={project?.title ?? ''} actions={actions} />
      </HeaderOptions>
      <ProjectDescription text={project?.description ?? ''} />
      <UnsavedForms projectId={projectId} />
      <HiddenNotes view={view} />
      <Tabs.Navigator
        backBehavior="none"
        tabBar={tabBar}
        screenLayout={cover}
        screenOptions={{headerShown: false}}>
        {screens}
      </Tabs.Navigator>
    </>
  );
});
