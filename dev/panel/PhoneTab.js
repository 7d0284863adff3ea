import xor from 'lodash/xor';

import Section from '../../src/components/Section';
import {getPhoneLabel} from './labels';
import Choice from './Choice';
import Note from './Note';
import PositionControls from './PositionControls';
import RadioControls from './RadioControls';
import SliderRow from './SliderRow';
import StorageControls from './StorageControls';
import SwitchRow from './SwitchRow';

const PERMISSION_LABELS = {
  bluetooth: 'Allow Bluetooth',
  camera: 'Allow camera',
  microphone: 'Allow microphone',
  location: 'Allow location',
  notifications: 'Allow notifications',
};
const ALERT_PROBLEM_LABELS = {
  doNotDisturb: 'Do Not Disturb blocks alarms',
  alarmMuted: 'Alarm volume at zero',
  alarmQuiet: 'Alarm volume low',
  sosChannelBlocked: 'SOS alerts silenced',
  fullScreenDenied: 'No full-screen alerts',
  batteryOptimized: 'Battery saver limits the app',
};
const MAP_SCRIPTS = [
  ['complete', 'Complete'],
  ['fail', 'Fail'],
  ['stall', 'Stall'],
  ['noToken', 'No token'],
];

const PhoneTab = ({preview, phone, onSelectPhone}) => {
  const {setControls} = phone;
  const controls = phone.device.getControls();
  const radio = phone.getRadio();
  const {name: radioName, batteryPct, isCharging} = radio.getState();

  return (
    <>
      {preview.phones.length > 1 && (
        <Choice
          label="Phone"
          options={preview.phones.map(item => [item, getPhoneLabel(item)])}
          value={phone}
          onChange={onSelectPhone}
        />
      )}
      <Section title={`Radio · ${radioName}`} isPadded>
        <RadioControls radio={radio} />
        <SliderRow label="Battery" value={batteryPct} onChange={radio.setBatteryPct} />
        <SwitchRow label="Charging" value={isCharging} onChange={radio.setCharging} />
        <Note>The radio reports its battery once a minute.</Note>
      </Section>
      <Section title="Phone" isPadded>
        <SwitchRow
          label="Bluetooth on"
          value={controls.bluetoothState === 'on'}
          onChange={isOn => setControls({bluetoothState: isOn ? 'on' : 'off'})}
        />
        <SwitchRow
          label="Screen locked"
          value={controls.isLocked}
          onChange={isLocked => setControls({isLocked})}
        />
        <SliderRow
          label="Phone battery"
          value={controls.batteryPct}
          onChange={phoneBatteryPct => setControls({batteryPct: phoneBatteryPct})}
        />
        <SwitchRow
          label="Phone plugged in"
          value={controls.isCharging}
          onChange={isOn => setControls({isCharging: isOn})}
        />
      </Section>
      <Section title="Position" isPadded>
        <PositionControls device={phone.device} />
        <SwitchRow
          label="GPS fix"
          value={controls.hasFix}
          onChange={hasFix => setControls({hasFix})}
        />
        <SliderRow
          label="Heading"
          value={controls.headingDegrees}
          maxValue={359}
          unit="°"
          onChange={headingDegrees => setControls({headingDegrees})}
        />
        <SwitchRow
          label="Compass calibrated"
          value={controls.isCompassCalibrated}
          onChange={isCompassCalibrated => setControls({isCompassCalibrated})}
        />
        <SwitchRow
          label="Precise location"
          value={controls.permissions.location !== 'approximate'}
          onChange={isOn =>
            setControls({permissions: {location: isOn ? 'granted' : 'approximate'}})
          }
        />
      </Section>
      <Section title="Permissions" isPadded>
        {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
          <SwitchRow
            key={name}
            label={label}
            value={controls.permissions[name] !== 'blocked'}
            onChange={isOn => setControls({permissions: {[name]: isOn ? 'granted' : 'blocked'}})}
          />
        ))}
      </Section>
      <Section title="Alert problems" isPadded>
        {Object.entries(ALERT_PROBLEM_LABELS).map(([problem, label]) => (
          <SwitchRow
            key={problem}
            label={label}
            value={controls.alertProblems.includes(problem)}
            onChange={() => setControls({alertProblems: xor(controls.alertProblems, [problem])})}
          />
        ))}
      </Section>
      <Section title="Damaged storage" isPadded>
        <StorageControls phone={phone} />
      </Section>
      <Section title="Map downloads" isPadded>
        <Choice
          label="Map downloads"
          options={MAP_SCRIPTS}
          value={controls.mapScript}
          onChange={mapScript => setControls({mapScript})}
        />
      </Section>
    </>
  );
};

export default PhoneTab;
