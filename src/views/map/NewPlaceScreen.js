import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {TOUCH_TARGET_SIZE, useTheme} from '../../assets/theme';
import Button from '../../components/Button';
import Header from '../../components/Header';
import ListRow from '../../components/ListRow';
import NameField from '../../components/NameField';
import OptionTiles from '../../components/OptionTiles';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import TextField from '../../components/TextField';
import {useCommand} from '../../components/useCommand';
import {useErrorText} from '../../components/useErrorText';
import {useFormatters} from '../../components/useFormatters';
import {useNow} from '../../components/useNow';
import {useOwnFix} from '../../components/useOwnFix';
import {CoordinateErrorCode, parseCoordinates} from '../../maps/geometry/coordinateParser';
import {formatDecimalDegrees, getCourse} from '../../maps/geometry/geodesy';
import {showOnMap} from '../../navigation/routes';
import {MAX_MAP_ITEM_NAME_LENGTH, PLACE_KINDS} from '../../protocol/mapItemBodies';
import {findNameError} from '../../protocol/userText';
import {addPlace, getRouteGeometry} from '../../redux/mapItems';
import {selectActivePack} from '../../redux/packs';
import MapSketch from '../routes/MapSketch';
import {getPlaceStyle} from '../routes/placeStyles';
import {useCurrentFix} from './sharing/useSharePosition';

// A sketch cannot zoom out far enough for every two points on Earth.
const MAX_SKETCHED_DISTANCE_M = 500_000;

const PlacePreview = ({place, routes}) => {
  const {formatDistance, formatBearing} = useFormatters();
  const ownFix = useOwnFix();
  const now = useNow();
  const course = ownFix && getCourse(ownFix, place, now);
  const isElsewhere = course && course.bearingDegrees !== null;
  return (
    <Section>
      <MapSketch
        height={132}
        backgroundSegments={routes.flatMap(route => getRouteGeometry(route).segments)}
        places={[place]}
        ownFix={isElsewhere && course.distanceM < MAX_SKETCHED_DISTANCE_M ? ownFix : null}
      />
      <ListRow
        title={formatDecimalDegrees(place)}
        subtitle={
          isElsewhere &&
          `${formatDistance(course.distanceM)} · ${formatBearing(course.bearingDegrees)}`
        }
      />
    </Section>
  );
};

/** Starts with `point` if there is one. `mapCenter` is offered as a choice. */
const NewPlaceScreen = ({navigation, route: {params = {}}}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {runCommand, isPending} = useCommand();
  const {runWithFix, fixDialogs} = useCurrentFix();
  const pack = useSelector(selectActivePack);
  const [kind, setKind] = useState(PLACE_KINDS[0]);
  const [name, setName] = useState('');
  const [text, setText] = useState(params.point ? formatDecimalDegrees(params.point) : '');
  const [isSubmitted, setSubmitted] = useState(false);
  const coordinatesRef = useRef(null);
  const {point, error} = parseCoordinates(text);
  // Half-typed coordinates are no mistake yet.
  const showsError = isSubmitted || error?.code !== CoordinateErrorCode.UNRECOGNIZED;
  const errorText = useErrorText(showsError ? error : null);
  const place = point && {...point, kind, name: name.trim() || t(`places.kinds.${kind}`)};
  const kindOptions = PLACE_KINDS.map(value => ({
    value,
    label: t(`places.kinds.${value}`),
    icon: getPlaceStyle(colors, value).icon,
  }));

  const choosePoint = newPoint => setText(formatDecimalDegrees(newPoint));

  const submitPlace = () => {
    setSubmitted(true);
    if (!place) {
      // Scrolls the field and its error into view.
      coordinatesRef.current.focus();
    } else if (!findNameError(place.name, MAX_MAP_ITEM_NAME_LENGTH)) {
      runCommand(addPlace({packId: pack.id, place}), {
        onSuccess: itemId => showOnMap(navigation, {type: 'item', itemId}),
      });
    }
  };

  return (
    <Screen
      header={<Header title={t('places.newTitle')} />}
      footer={<Button label={t('places.send')} isLoading={isPending} onPress={submitPlace} />}>
      <OptionTiles
        label={t('places.kindLabel')}
        options={kindOptions}
        value={kind}
        minTileWidth={132}
        onChange={setKind}
      />
      <NameField
        label={t('map.nameLabel')}
        placeholder={t(`places.kinds.${kind}`)}
        autoCapitalize="sentences"
        value={name}
        maxNameLength={MAX_MAP_ITEM_NAME_LENGTH}
        onChangeText={setName}
      />
      <TextField
        ref={coordinatesRef}
        label={t('places.coordinates')}
        hint={t('places.coordinatesHint')}
        errorText={errorText}
        placeholder="46.3651, 13.8287"
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        value={text}
        onChangeText={setText}
      />
      <View style={styles.sources}>
        <Button
          variant="secondary"
          icon="crosshairs-gps"
          label={t('places.whereIAm')}
          style={styles.source}
          onPress={() => runWithFix(choosePoint)}
        />
        {params.mapCenter && (
          <Button
            variant="secondary"
            icon="image-filter-center-focus"
            label={t('places.mapCenter')}
            style={styles.source}
            onPress={() => choosePoint(params.mapCenter)}
          />
        )}
      </View>
      {place && pack && <PlacePreview place={place} routes={pack.routes} />}
      {fixDialogs}
    </Screen>
  );
};

const styles = StyleSheet.create({
  sources: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  source: {flexGrow: 1, minHeight: TOUCH_TARGET_SIZE},
});

export default NewPlaceScreen;
