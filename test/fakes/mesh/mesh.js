import defaults from 'lodash/defaults';
import {createNanoEvents} from 'nanoevents';

import {createChannel} from './channel';
import {createRadio} from './radio';
import {createSimulationClock} from './simulationClock';
import {createTopology} from './topology';

const DEFAULT_RADIO_STATE = {
  cluster: 0,
  model: 'T1000_E',
  firmwareVersion: '2.8.4',
  batteryPct: 82,
  isCharging: false,
  // 'member', 'repeater', or null for a factory radio, which neither sends nor receives.
  role: 'member',
  // A key of RADIO_HISTORIES in firmware/initialSettings.js, or null.
  history: null,
  // The settings in flash memory. While this is null, they follow from `role` and `history`.
  savedSettings: null,
  // The Bluetooth signal strength that a scan reports.
  rssi: -58,
  isPowered: true,
  // LoRa range. A radio that is out of range keeps its phone connection.
  isInRange: true,
};

/**
 * A simulated Meshtastic mesh, deterministic for a seeded `random` and a virtual `clock`.
 *
 * Events:
 * - 'transmission' ({time, radioId, frame, airtimeMs, isRelay, hopLimit}) when a packet goes on air
 * - 'change' (radioState) when a radio is added or changes
 */
export const createMesh = ({clock, random, lossRate = 0}) => {
  const emitter = createNanoEvents();
  const radiosById = new Map();
  const simulationClock = createSimulationClock(clock);
  const topology = createTopology(random);
  const onTransmission = transmission => emitter.emit('transmission', transmission);
  const onChange = radioState => emitter.emit('change', radioState);
  const channel = createChannel({clock: simulationClock, random, topology, onTransmission});
  channel.setLossRate(lossRate);

  /** `options` is {id, name} and any of DEFAULT_RADIO_STATE, or a result of `radio.getState()`. */
  const addRadio = options => {
    const {id} = options;
    if (radiosById.has(id)) {
      throw new RangeError(`radio id must be unique, got ${id} twice`);
    }
    const initialState = defaults({}, options, {name: `Meshtastic_${id}`}, DEFAULT_RADIO_STATE);
    const radio = createRadio({clock, simulationClock, random, channel, initialState, onChange});
    topology.addRadio(id);
    radiosById.set(id, radio);
    onChange(radio.getState());
    return radio;
  };

  return {
    addRadio,
    getRadio: id => radiosById.get(id),
    getRadios: () => [...radiosById.values()],
    setLinks: topology.setLinks,
    getLossRate: channel.getLossRate,
    setLossRate: channel.setLossRate,
    on: (eventName, listener) => emitter.on(eventName, listener),
  };
};
