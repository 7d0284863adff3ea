import {createStackNavigator} from '@react-navigation/stack';
import {useSelector} from 'react-redux';

import {Route} from '../navigation/routes';
import {selectActivePackId} from '../redux/packs';
import DirectThreadScreen from '../views/chat/DirectThreadScreen';
import DirectThreadsScreen from '../views/chat/DirectThreadsScreen';
import OutboxScreen from '../views/chat/OutboxScreen';
import SearchScreen from '../views/chat/SearchScreen';
import ExportScreen from '../views/export/ExportScreen';
import CompassScreen from '../views/map/compass/CompassScreen';
import MapListScreen from '../views/map/MapListScreen';
import NewPlaceScreen from '../views/map/NewPlaceScreen';
import PhotoViewerScreen from '../views/media/PhotoViewerScreen';
import SendPhotoScreen from '../views/media/SendPhotoScreen';
import AddMemberScreen from '../views/members/AddMemberScreen';
import WelcomeScreen from '../views/members/WelcomeScreen';
import CountrySearchScreen from '../views/offlineMaps/CountrySearchScreen';
import OfflineMapsScreen from '../views/offlineMaps/OfflineMapsScreen';
import CreatePackScreen from '../views/packs/CreatePackScreen';
import JoinPackScreen from '../views/packs/JoinPackScreen';
import PacksScreen from '../views/packs/PacksScreen';
import PairingScreen from '../views/radio/PairingScreen';
import RadioScreen from '../views/radio/RadioScreen';
import ImportScreen from '../views/routes/ImportScreen';
import RoutesScreen from '../views/routes/RoutesScreen';
import AlertsScreen from '../views/settings/AlertsScreen';
import AppearanceScreen from '../views/settings/AppearanceScreen';
import BandScreen from '../views/settings/BandScreen';
import DisclaimerScreen from '../views/settings/DisclaimerScreen';
import LanguageScreen from '../views/settings/LanguageScreen';
import LicencesScreen from '../views/settings/LicencesScreen';
import MorseSpeedScreen from '../views/settings/MorseSpeedScreen';
import SettingsScreen from '../views/settings/SettingsScreen';
import RescueDetailsScreen from '../views/sos/RescueDetailsScreen';
import SosScreen from '../views/sos/SosScreen';
import {renderScreenBoundary} from '../views/start/FailureScreens';
import StartScreen from '../views/start/StartScreen';
import GearCheckScreen from '../views/watch/GearCheckScreen';
import SharingChoiceScreen from '../views/watch/SharingChoiceScreen';
import HomeTabs from './HomeTabs';
import {useOpenedFilePreview} from './useOpenedFiles';
import {useRequestedThread} from './useRequestedThread';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = {headerShown: false, cardStyle: {flex: 1}};

const RootNavigator = ({initialRouteName}) => {
  const activePackId = useSelector(selectActivePackId);
  useRequestedThread();
  useOpenedFilePreview();

  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenBoundary}>
      <Stack.Screen name={Route.START} component={StartScreen} />
      <Stack.Screen name={Route.PAIRING} component={PairingScreen} />
      <Stack.Screen name={Route.RADIO} component={RadioScreen} />
      <Stack.Screen name={Route.PACKS} component={PacksScreen} />
      <Stack.Screen name={Route.CREATE_PACK} component={CreatePackScreen} />
      <Stack.Screen name={Route.JOIN_PACK} component={JoinPackScreen} />
      <Stack.Screen name={Route.SHARING_CHOICE} component={SharingChoiceScreen} />
      <Stack.Screen name={Route.HOME} component={activePackId ? HomeTabs : PacksScreen} />

      {/* These screens belong to the active pack, and close when it changes. */}
      {activePackId && (
        <Stack.Group navigationKey={activePackId}>
          <Stack.Screen name={Route.GEAR_CHECK} component={GearCheckScreen} />
          <Stack.Screen name={Route.ADD_MEMBER} component={AddMemberScreen} />
          <Stack.Screen name={Route.WELCOME} component={WelcomeScreen} />
          <Stack.Screen name={Route.DIRECT_THREAD} component={DirectThreadScreen} />
          <Stack.Screen name={Route.DIRECT_THREADS} component={DirectThreadsScreen} />
          <Stack.Screen name={Route.MESSAGE_SEARCH} component={SearchScreen} />
          <Stack.Screen name={Route.PHOTO_VIEWER} component={PhotoViewerScreen} />
          <Stack.Screen name={Route.SEND_PHOTO} component={SendPhotoScreen} />
          <Stack.Screen name={Route.COMPASS} component={CompassScreen} />
          <Stack.Screen name={Route.MAP_LIST} component={MapListScreen} />
          <Stack.Screen name={Route.NEW_PLACE} component={NewPlaceScreen} />
        </Stack.Group>
      )}

      <Stack.Screen name={Route.SOS} component={SosScreen} />
      <Stack.Screen name={Route.RESCUE_DETAILS} component={RescueDetailsScreen} />
      <Stack.Screen name={Route.OUTBOX} component={OutboxScreen} />
      <Stack.Screen name={Route.ROUTES} component={RoutesScreen} />
      <Stack.Screen name={Route.IMPORT} component={ImportScreen} />
      <Stack.Screen name={Route.EXPORT} component={ExportScreen} />
      <Stack.Screen name={Route.OFFLINE_MAPS} component={OfflineMapsScreen} />
      <Stack.Screen name={Route.COUNTRY_SEARCH} component={CountrySearchScreen} />
      <Stack.Screen name={Route.SETTINGS} component={SettingsScreen} />
      <Stack.Screen name={Route.APPEARANCE} component={AppearanceScreen} />
      <Stack.Screen name={Route.LANGUAGE} component={LanguageScreen} />
      <Stack.Screen name={Route.MORSE_SPEED} component={MorseSpeedScreen} />
      <Stack.Screen name={Route.ALERTS} component={AlertsScreen} />
      <Stack.Screen name={Route.BAND} component={BandScreen} />
      <Stack.Screen name={Route.DISCLAIMER} component={DisclaimerScreen} />
      <Stack.Screen name={Route.LICENCES} component={LicencesScreen} />
    </Stack.Navigator>
  );
};

export default RootNavigator;
