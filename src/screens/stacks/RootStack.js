import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {SheetProvider} from 'react-native-actions-sheet';
import {useAnnouncement} from '../../components/common/use_announcement';
import LeaveButton from '../../components/header/leave_button';
import {t} from '../../locales/i18n';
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

const Stack = createNativeStackNavigator();

const PUSHED = {
  title: '',
  headerTitleAlign: 'center',
  headerLeft: ({canGoBack}) => (canGoBack ? <LeaveButton /> : null),
};
const MODAL = {
  presentation: 'fullScreenModal',
  headerLeft: () => <LeaveButton isModal />,
};

// Creating opens a modal; editing pushes a screen.
const modalUnless =
  idParam =>
  ({route}) =>
    route.params?.[idParam] ? {} : MODAL;

const frame = props => <ScreenFrame {...props} />;

function navigationTheme(colors) {
  const base = colors.isDark ? DarkTheme : DefaultTheme;
  const {
    accentText: primary,
    page: background,
    bar: card,
    text,
    border,
  } = colors;
  return {
    ...base,
    colors: {...base.colors, primary, background, card, text, border},
  };
}

// Every screen and sheet has a notice bar, so the speaking is done here, once.
const SpokenNotices = observer(function Spoken() {
  useAnnouncement(Notices.message);
  return null;
});

export default observer(function RootStack() {
  const colors = useColors();
  const theme = useMemo(() => navigationTheme(colors), [colors]);
  return (
    <NavigationContainer
      ref={rootNavigator}
      theme={theme}
      linking={linking}
      onReady={Notices.followNavigation}
      onStateChange={Notices.followNavigation}
      documentTitle={{
        formatter: options =>
          [options?.title, t('app.name')].filter(Boolean).join(' · '),
      }}>
      <SpokenNotices />
      <SheetProvider>
        <Stack.Navigator screenOptions={PUSHED} screenLayout={frame}>
          {Preferences.has_seen_welcome ? (
            <>
              <Stack.Screen name="Projects" component={Projects} />
              <Stack.Screen
                name="ProjectForm"
                component={ProjectForm}
                options={modalUnless('editedId')}
              />
              <Stack.Screen
                name="Project"
                component={ProjectTabs}
                options={{hasTabs: true}}
              />
              <Stack.Screen
                name="FeedbackForm"
                component={FeedbackForm}
                options={modalUnless('sessionId')}
              />
              <Stack.Screen name="NoteDetail" component={NoteDetail} />
              <Stack.Screen name="NoteGroup" component={NoteGroup} />
              <Stack.Screen name="Outline" component={Outline} />
              <Stack.Screen name="Tags" component={Tags} />
              <Stack.Screen name="FileDetail" component={FileDetail} />
              <Stack.Screen
                name="ReaderProfile"
                component={ReaderProfile}
                options={modalUnless('readerId')}
              />
              <Stack.Screen name="SharePlan" component={SharePlan} />
              <Stack.Screen name="Settings" component={Settings} />
              <Stack.Screen
                name="RecentlyDeleted"
                component={RecentlyDeleted}
              />
              <Stack.Screen name="SignIn" component={SignIn} />
              <Stack.Screen name="ChangePassword" component={ChangePassword} />
              <Stack.Screen name="Premium" component={Premium} />
            </>
          ) : (
            <Stack.Screen
              name="Welcome"
              component={Welcome}
              options={{headerShown: false}}
            />
          )}
        </Stack.Navigator>
      </SheetProvider>
    </NavigationContainer>
  );
});
