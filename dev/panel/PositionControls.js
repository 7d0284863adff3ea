import {formatDecimalDegrees} from '../../src/maps/geometry/geodesy';
import {offsetPosition} from '../simulation/positions';
import Chip from './Chip';
import ChipGroup from './ChipGroup';
import ControlRow from './ControlRow';
import Note from './Note';

const STEP_M = 200;
const DIRECTIONS = [
  {name: 'west', icon: 'arrow-left', bearingDegrees: 270},
  {name: 'north', icon: 'arrow-up', bearingDegrees: 0},
  {name: 'south', icon: 'arrow-down', bearingDegrees: 180},
  {name: 'east', icon: 'arrow-right', bearingDegrees: 90},
];

const PositionControls = ({device}) => {
  const moveDevice = bearingDegrees => {
    const {position} = device.getControls();
    device.setControls({position: offsetPosition(position, STEP_M, bearingDegrees)});
  };
  return (
    <>
      <ControlRow label={`Walk ${STEP_M} m`}>
        <Note>{formatDecimalDegrees(device.getControls().position)}</Note>
      </ControlRow>
      <ChipGroup>
        {DIRECTIONS.map(({name, icon, bearingDegrees}) => (
          <Chip
            key={name}
            icon={icon}
            aria-label={`Walk ${name}`}
            onPress={() => moveDevice(bearingDegrees)}
          />
        ))}
      </ChipGroup>
    </>
  );
};

export default PositionControls;
