import reject from 'lodash/reject';
import sortBy from 'lodash/sortBy';

import AppError from '../../../src/AppError';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {makeCrashable} from '../../support/crashableServices';
import {CORE_PHONE, createTestPack} from '../../support/testWorld';
import {
  findDifferingRosters,
  findIncompleteMeters,
  findLostAnswers,
  findLostOwnMessages,
  findOverstatedMeters,
  findReusedMsgIds,
  findUndeliveredMessages,
  isRemoved,
} from './invariants';
import {restoreBackup, STEPS} from './simulationSteps';
import {CONNECTED_TOPOLOGIES} from './simulationTopologies';
import {findMissingAlarms, findUnendedSos} from './sosInvariants';

const PHONE_COUNT = 8;
const STEP_COUNT = 50;
const STEP_INTERVALS_MS = [0, 300, 3 * SECOND_MS, 30 * SECOND_MS];
const RECOVERY_CHECK_INTERVAL_MS = 5 * MINUTE_MS;
const ALARM_TIMEOUT_MS = 5 * MINUTE_MS;
const RECOVERY_TIMEOUT_MS = 12 * HOUR_MS;

const restartDeadPhones = async phones => {
  for (const phone of phones.filter(({runtime}) => runtime.isDead())) {
    await phone.start();
  }
};

const runFaultPhase = async simulation => {
  const {phones, mesh, advanceTime, pickItem} = simulation;
  const violations = [];
  const recordError = error => error instanceof AppError || violations.push(error.stack);
  mesh.setLossRate(0.3);

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const phone = pickItem(phones);
    const peer = pickItem(phones.filter(other => other !== phone));
    if (stepIndex === STEP_COUNT / 2) {
      await restoreBackup({phone, advanceTime}).catch(recordError);
    }
    // A step is not awaited, because its phone may die before it resolves.
    Promise.resolve({...simulation, phone, peer, stepIndex})
      .then(pickItem(STEPS))
      .catch(recordError);
    await advanceTime(pickItem(STEP_INTERVALS_MS));
    phones.flatMap(({failures}) => failures.splice(0)).forEach(recordError);
    await restartDeadPhones(phones);
    await advanceTime(0);
    violations.push(...findOverstatedMeters(reject(phones, isRemoved)));
  }
  return violations;
};

/** Ends every fault except a little loss and a connected topology, and waits until the phones agree. */
const runRecoveryPhase = async simulation => {
  const {phones, mesh, advanceTime, pickItem} = simulation;
  mesh.setLossRate(0.05);
  const formTopology = pickItem(CONNECTED_TOPOLOGIES);
  // A phone that has learned of its removal forwards no chat, so the others connect the mesh.
  const arrangePhones = () => formTopology({...simulation, phones: sortBy(phones, isRemoved)});
  arrangePhones();
  phones.forEach(phone => phone.runtime.killAfterSteps(Infinity));
  await restartDeadPhones(phones);
  for (const phone of phones) {
    phone.services.radioLink.refuseWrites(null);
    phone.radio.setPower(true);
  }
  await advanceTime(ALARM_TIMEOUT_MS);
  const missingAlarms = await findMissingAlarms(phones);
  await Promise.all(phones.map(phone => phone.endSos()));

  let violations;
  let elapsedMs = 0;
  do {
    arrangePhones();
    await advanceTime(RECOVERY_CHECK_INTERVAL_MS);
    elapsedMs += RECOVERY_CHECK_INTERVAL_MS;
    const members = reject(phones, isRemoved);
    violations = [
      ...findUndeliveredMessages(members),
      ...findIncompleteMeters(members),
      ...findLostAnswers(members),
      ...findDifferingRosters(members),
      ...(await findUnendedSos(phones)),
    ];
  } while (violations.length > 0 && elapsedMs < RECOVERY_TIMEOUT_MS);
  return [...missingAlarms, ...violations];
};

/** Runs the real messaging code of 8 phones under random faults. Resolves with the violations. */
export const runFaultSimulation = async seed => {
  const pack = await createTestPack({
    memberCount: PHONE_COUNT,
    seed,
    type: makeCrashable(CORE_PHONE),
  });
  const {phones, random} = pack;
  const simulation = {
    ...pack,
    pickItem: items => items[Math.floor(random.getFloat() * items.length)],
  };
  phones.forEach(phone => Object.assign(phone, {acceptedLocalIds: []}));

  return [
    ...(await runFaultPhase(simulation)),
    ...(await runRecoveryPhase(simulation)),
    ...findOverstatedMeters(reject(phones, isRemoved)),
    ...findLostOwnMessages(phones),
    ...(await findReusedMsgIds(phones)),
    ...phones.flatMap(phone => phone.failures.map(error => error.stack)),
  ];
};
