import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import without from 'lodash/without';
import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {SheetProvider} from 'react-native-actions-sheet';
import {useAnnouncement} from '../../components/common/use_announcement';
import {STAYS_UNDER_TEXT} from '../../components/sheets/sheet';
import {t} from '../../locales/i18n';
import {ROUTES} from '../../rules/routes';
import {rootNavigator} from '../../stores/root_navigator';
import Notices from '../../stores/Notices';
import Preferences from '../../stores/Preferences';
import {useColors} from '../../theme/theme';
import ChangePassword from '../account/ChangePassword';
import Premium from '../account/Premium';
import SignIn from '../account/SignIn';
import SharePlan from '../agreement/SharePlan';
import FeedbackForm from '../feedback/FeedbackForm';
import FileDetail from '../files/FileDetail';
import NoteDetail from '../notes/NoteDetail';
import NoteGroup from '../notes/NoteGroup';
import Outline from '../outline/Outline';
import ProjectForm from '../projects/ProjectForm';
import Projects from '../projects/Projects';
import ReaderProfile from '../readers/ReaderProfile';
import RecentlyDeleted from '../settings/RecentlyDeleted';
import Settings from '../settings/Settings';
import Tags from '../tags/Tags';
import Welcome from '../welcome/Welcome';
import {linking} from './linking';
import ProjectTabs from './ProjectTabs';
import ScreenFrame from './ScreenFrame';

const SCREENS = {
  ChangePassword,
  FeedbackForm,
  FileDetail,
  NoteDetail,
  NoteGroup,
  Outline,
  Premium,
  Project: ProjectTabs,
  ProjectForm,
  Projects,
  ReaderProfile,
  RecentlyDeleted,
  Settings,
  SharePlan,
  SignIn,
  Tags,
  Welcome,
};

const Stack = createNativeStackNavigator();

function screenOptions({route: {name, params}}) {
  const {editedParam} = ROUTES[name];
  const isModal = editedParam && !params?.[editedParam];
  return {
    headerShown: false,
    ...(isModal && {presentation: 'fullScreenModal'}),
  };
}

const frame = props => <ScreenFrame {...props} />;

// A browser's history outlives a deletion, so it gets no name that was typed.
const documentTitle = {
  formatter: (options, route) =>
    [route && t([`screen.${route.name}`, `tabs.${route.name}`]), t('app.name')]
      .filter(Boolean)
      .join(' · '),
};

const navigationTheme = ({isDark, page}) => ({
  ...DefaultTheme,
  dark: isDark,
  colors: {...DefaultTheme.colors, background: page},
});

// Every screen and sheet has a notice bar, so the speaking is done here, once.
const SpokenNotices = observer(function Spoken() {
  useAnnouncement(Notices.message);
  return null;
});

export default observer(function RootStack() {
  const colors = useColors();
  const theme = useMemo(() => navigationTheme(colors), [colors]);
  const names = Preferences.has_seen_welcome
    ? without(Object.keys(ROUTES), 'Welcome')
    : ['Welcome'];
  return (
    <NavigationContainer
      ref={rootNavigator}
      theme={theme}
      linking={linking}
      onReady={Notices.followNavigation}
      onStateChange={Notices.followNavigation}
      documentTitle={documentTitle}>
      <SpokenNotices />
      <SheetProvider>
        <Stack.Navigator
          screenOptions={screenOptions}
          screenLayout={frame}
          screenListeners={STAYS_UNDER_TEXT}>
          {names.map(name => (
            <Stack.Screen key={name} name={name} component={SCREENS[name]} />
          ))}
        </Stack.Navigator>
      </SheetProvider>
    </NavigationContainer>
  );
});
