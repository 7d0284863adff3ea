import {useNavigation} from '@react-navigation/native';
import xor from 'lodash/xor';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, SectionList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';

import {MIN_TALL_WINDOW_HEIGHT, TOUCH_TARGET_SIZE, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CheckboxRow from '../../components/CheckboxRow';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import ScrollArea from '../../components/ScrollArea';
import Section from '../../components/Section';
import Touchable from '../../components/Touchable';
import {useCommand} from '../../components/useCommand';
import {useFormatters} from '../../components/useFormatters';
import {getEnclosingBounds} from '../../maps/geometry/bounds';
import {Route, showOnMap} from '../../navigation/routes';
import {MAX_PLACE_COUNT, MAX_ROUTE_COUNT} from '../../protocol/mapItemBodies';
import {showNotice} from '../../redux/app';
import {reduceRouteDetails, saveImport, sendImport, splitRoute} from '../../redux/imports';
import {getRouteGeometry} from '../../redux/mapItems';
import {selectActivePack} from '../../redux/packs';
import ElevationProfile from './ElevationProfile';
import MapSketch from './MapSketch';
import {getPlaceStyle} from './placeStyles';
import {useRouteSummary} from './useRouteTexts';

// A file with more is a collection, from which the user has to choose.
const MAX_PRESELECTED_ROUTE_COUNT = 5;
const MAX_PRESELECTED_PLACE_COUNT = 30;

const listPreselected = (items, maxCount) => (items.length <= maxCount ? items : []);

/** Offers the two ways to make `candidate` fit. `onReplace` gets the resulting candidates. */
const OversizedRouteRow = ({candidate, onReplace}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDistance} = useFormatters();
  const {runCommand, isPending} = useCommand();

  const renderButton = (label, createThunk) => (
    <Button
      variant="secondary"
      label={label}
      disabled={isPending}
      style={styles.remedy}
      onPress={() => runCommand(createThunk(candidate), {onSuccess: onReplace})}
    />
  );

  return (
    <View>
      <ListRow
        leading={<IconTile icon="map-marker-path" color={colors.warning} size={40} />}
        title={candidate.name}
        subtitle={`${formatDistance(candidate.lengthM)} · ${t('routes.import.tooLong')}`}
        subtitleColor={colors.warning}
        trailing={isPending && <ActivityIndicator color={colors.primary} />}
      />
      <View style={styles.remedies}>
        {renderButton(t('routes.import.reduce'), reduceRouteDetails)}
        {renderButton(t('routes.import.split'), splitRoute)}
      </View>
    </View>
  );
};

/** With a pack, the choice is sent or kept. Without one, it is kept until there is a pack. */
const ImportActions = ({routes, places}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {runCommand, isPending} = useCommand();
  const pack = useSelector(selectActivePack);
  const limitText =
    (routes.length > MAX_ROUTE_COUNT && t('errors.TOO_MANY_ROUTES', {maxCount: MAX_ROUTE_COUNT})) ||
    (places.length > MAX_PLACE_COUNT && t('errors.TOO_MANY_PLACES', {maxCount: MAX_PLACE_COUNT}));
  const isDisabled = isPending || Boolean(limitText) || routes.length + places.length === 0;

  const showResult = ([itemId]) => {
    const points = [...routes.flatMap(route => getRouteGeometry(route).segments.flat()), ...places];
    showOnMap(navigation, {type: 'bounds', bounds: getEnclosingBounds(points), itemId});
    dispatch(showNotice({key: 'routes.import.queued'}));
  };
  const sendChoice = () =>
    runCommand(sendImport({packId: pack.id, routes, places}), {onSuccess: showResult});
  const keepChoice = () =>
    runCommand(saveImport({routes, places}), {onSuccess: () => navigation.popTo(Route.ROUTES)});

  return (
    <View style={styles.actions}>
      {limitText && (
        <AppText variant="caption" color={colors.warning} isCentered aria-live="polite">
          {limitText}
        </AppText>
      )}
      {pack && (
        <Button
          label={t('routes.import.send', {pack: pack.name})}
          disabled={isDisabled}
          onPress={sendChoice}
        />
      )}
      <Button
        variant={pack ? 'text' : 'primary'}
        label={t('routes.import.keep')}
        disabled={isDisabled}
        onPress={keepChoice}
      />
    </View>
  );
};

/** The tracks and waypoints of `content`, a result of `readGpxFile`, to choose from. */
const ImportPreview = ({header, content}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDistance} = useFormatters();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const {bottom} = useSafeAreaInsets();
  const getRouteSummary = useRouteSummary();
  const [candidates, setCandidates] = useState(content.candidates);
  const fittingCandidates = candidates.filter(candidate => candidate.route);
  const [chosenItems, setChosenItems] = useState(() => [
    ...listPreselected(fittingCandidates, MAX_PRESELECTED_ROUTE_COUNT),
    ...listPreselected(content.places, MAX_PRESELECTED_PLACE_COUNT),
  ]);
  const chosenSet = new Set(chosenItems);
  const isChosen = item => chosenSet.has(item);
  const toggleItems = items => setChosenItems(oldItems => xor(oldItems, items));
  const routes = candidates.filter(isChosen).map(candidate => candidate.route);
  const places = content.places.filter(isChosen);

  const replaceCandidate = (candidate, replacements) => {
    setCandidates(list => list.flatMap(other => (other === candidate ? replacements : other)));
    toggleItems(listPreselected(replacements, MAX_PRESELECTED_ROUTE_COUNT));
  };

  const renderCandidate = ({item}) => {
    if (!item.route) {
      return (
        <OversizedRouteRow candidate={item} onReplace={parts => replaceCandidate(item, parts)} />
      );
    }
    const accuracy =
      item.reducedErrorM &&
      t('map.marker.accuracy', {distance: formatDistance(item.reducedErrorM)});
    return (
      <CheckboxRow
        leading={<IconTile icon="map-marker-path" size={40} />}
        title={item.name}
        subtitle={[getRouteSummary(item.route), accuracy].filter(Boolean).join(' · ')}
        isChecked={isChosen(item)}
        onPress={() => toggleItems([item])}
      />
    );
  };

  const renderPlace = ({item}) => (
    <CheckboxRow
      leading={<IconTile {...getPlaceStyle(colors, item.kind)} size={40} />}
      title={item.name}
      subtitle={t(`places.kinds.${item.kind}`)}
      isChecked={isChosen(item)}
      onPress={() => toggleItems([item])}
    />
  );

  const renderSectionHeader = ({section: {title, options}}) => {
    const unchosenOptions = options.filter(item => !isChosen(item));
    const hasAll = unchosenOptions.length === 0;
    return (
      <View style={styles.sectionHeader}>
        <AppText
          role="heading"
          variant="captionBold"
          color={colors.textSecondary}
          style={styles.fill}>
          {title}
        </AppText>
        {options.length > 1 && (
          <Touchable
            style={styles.toggle}
            onPress={() => toggleItems(hasAll ? options : unchosenOptions)}>
            <AppText variant="captionBold" color={colors.primaryText}>
              {t(hasAll ? 'routes.import.chooseNone' : 'routes.import.chooseAll')}
            </AppText>
          </Touchable>
        )}
      </View>
    );
  };

  const sections = [
    {
      title: t('routes.title'),
      data: candidates,
      options: fittingCandidates,
      renderItem: renderCandidate,
    },
    {
      title: t('map.list.sections.places'),
      data: content.places,
      options: content.places,
      renderItem: renderPlace,
    },
  ];

  const overview = (
    <View style={styles.overview}>
      <Section>
        <MapSketch
          height={isTall ? 196 : 120}
          segments={candidates.filter(isChosen).flatMap(candidate => candidate.outline)}
          backgroundSegments={candidates.slice(0, MAX_ROUTE_COUNT).flatMap(({outline}) => outline)}
          places={candidates.length + places.length > 0 ? places : content.places}
        />
        {isTall && routes.length === 1 && getRouteGeometry(routes[0]).hasProfile && (
          <ElevationProfile route={routes[0]} height={64} />
        )}
      </Section>
    </View>
  );

  return (
    <View style={[styles.fill, {paddingBottom: bottom}]}>
      {header}
      <ScrollArea
        ScrollComponent={SectionList}
        sections={sections.filter(section => section.data.length > 0)}
        extraData={chosenItems}
        renderSectionHeader={renderSectionHeader}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={overview}
      />
      <ImportActions routes={routes} places={places} />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  overview: {paddingHorizontal: 16, paddingTop: 4},
  sectionHeader: {minHeight: 40, paddingLeft: 20, flexDirection: 'row', alignItems: 'center'},
  toggle: {minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 16, justifyContent: 'center'},
  remedies: {
    paddingHorizontal: 16,
    paddingBottom: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
  },
  remedy: {flexGrow: 1, minHeight: TOUCH_TARGET_SIZE},
  actions: {paddingHorizontal: 16, paddingVertical: 8},
});

export default ImportPreview;
