import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import HomeTabs from './HomeTabs';
import { useStores } from '../context/StoresContext';
import BackupScreen from '../screens/BackupScreen';
import EditorScreen from '../screens/EditorScreen';
import NewPacketScreen from '../screens/NewPacketScreen';
import PacketDetailScreen from '../screens/PacketDetailScreen';
import PreviewScreen from '../screens/PreviewScreen';
import RecoveryScreen from '../screens/RecoveryScreen';
import ScheduleReviewScreen from '../screens/ScheduleReviewScreen';
import TemplatesScreen from '../screens/TemplatesScreen';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  cardStyle: { flex: 1 },
  gestureEnabled: Platform.OS === 'ios',
};

const STACK_SCREENS = [
  { name: 'Home', component: HomeTabs },
  { name: 'NewPacket', component: NewPacketScreen },
  { name: 'PacketDetail', component: PacketDetailScreen },
  // One editor per form, so that the pet form can open above a half-filled medication form.
  { name: 'Editor', component: EditorScreen, getId: ({ params }) => params.target.form },
  { name: 'ScheduleReview', component: ScheduleReviewScreen },
  { name: 'Preview', component: PreviewScreen },
  { name: 'Templates', component: TemplatesScreen },
  { name: 'Backup', component: BackupScreen },
  { name: 'Recovery', component: RecoveryScreen },
];

const listInitialRoutes = ({ store, recoveredPetDraft }) => {
  if (store.getState().status === 'unreadable') {
    return [{ name: 'Recovery' }];
  }
  if (!recoveredPetDraft) {
    return [{ name: 'Home' }];
  }
  const { packetId, itemId } = recoveredPetDraft;
  return [
    { name: 'Home' },
    { name: 'PacketDetail', params: { packetId } },
    { name: 'Editor', params: { packetId, target: { form: 'pets', itemId, isRecovered: true } } },
  ];
};

const createNavigationTheme = ({ dark, colors }) => ({
  ...DefaultTheme,
  dark,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.error,
  },
});

const RootNavigator = () => {
  const stores = useStores();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const animation = useReducedMotion() ? 'none' : undefined;

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={{ routes: listInitialRoutes(stores) }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ ...SCREEN_OPTIONS, animation }}>
        {STACK_SCREENS.map((screen) => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
