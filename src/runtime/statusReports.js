import {getEnclosingBounds} from '../maps/geometry/bounds';
import {selectOwnFix} from '../redux/location';
import {selectNewestReadyRegion, selectReadyRegionIn} from '../redux/maps';
import {getMembershipProblem} from '../redux/membership';
import {selectPacks} from '../redux/packs';
import {selectCanAlertsSound, selectLocationAccess} from '../redux/permissions';
import {encodeReadinessFlags} from '../watch/gearCheck';
import {encodeSharingChoice} from '../watch/sharingChoices';
import {observeStore} from './observeStore';

/** Sets this phone's MemberStatus in each of `packs`. `conditions` are those of `encodeReadinessFlags`. */
export const reportMemberStatus = async ({core, battery, appVersion, packs, conditions}) => {
  const deviceStatus = {
    phoneBatteryPct: battery.getBatteryState().batteryPct,
    radioBatteryPct: core.radio.getState().radio?.batteryPct ?? null,
    readinessFlags: encodeReadinessFlags(conditions),
    appVersion,
  };
  for (const pack of packs.filter(other => getMembershipProblem(other) === null)) {
    await core.messaging.setMemberStatus({
      packId: pack.id,
      status: {...deviceStatus, sharingChoice: encodeSharingChoice(pack)},
    });
  }
};

/** Without a fix, any downloaded map counts. */
const selectHasMap = state => {
  const fix = selectOwnFix(state);
  const region = fix
    ? selectReadyRegionIn(state, getEnclosingBounds([fix]))
    : selectNewestReadyRegion(state);
  return region !== null;
};

const selectConditions = state => ({
  alertsOff: !selectCanAlertsSound(state),
  locationOff: selectLocationAccess(state) === 'off',
  locationApproximate: selectLocationAccess(state) === 'approximate',
  noMap: !selectHasMap(state),
});

const selectIsReady = state => state.app.status === 'ready';

const selectInputs = state =>
  selectIsReady(state) && [
    selectConditions(state),
    selectPacks(state).map(pack => [pack.id, encodeSharingChoice(pack)]),
  ];

/** Reports on each change, and with the radio's telemetry, which also wakes a locked phone. */
export const startStatusReports = ({store, core, battery, location, appInfo, logger}) => {
  const reportStatus = async () => {
    const isLocationEnabled = await location.isLocationEnabled();
    const state = store.getState();
    if (!selectIsReady(state)) {
      return;
    }
    const conditions = selectConditions(state);
    await reportMemberStatus({
      core,
      battery,
      appVersion: appInfo.getVersion(),
      packs: selectPacks(state),
      conditions: {...conditions, locationOff: conditions.locationOff || !isLocationEnabled},
    });
  };

  // The next telemetry repeats a report that has failed.
  const requestReport = () => reportStatus().catch(logger.logError);
  core.radio.on('telemetry', requestReport);
  observeStore(store, selectInputs, requestReport);
};
