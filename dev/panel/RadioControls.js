import Button from '../../src/components/Button';
import Choice from './Choice';
import ControlRow from './ControlRow';
import SwitchRow from './SwitchRow';

// The mesh's clusters lie on a line, and each reaches only its neighbors.
const CLUSTERS = [
  [0, 'Valley'],
  [1, 'Pass'],
  [2, 'Far side'],
];

const RadioControls = ({radio}) => {
  const {isPowered, isInRange, isBuzzing, cluster} = radio.getState();
  return (
    <>
      <SwitchRow label="Radio on" value={isPowered} onChange={radio.setPower} />
      <SwitchRow label="In range" value={isInRange} onChange={radio.setInRange} />
      <ControlRow label="Area">
        <Choice label="Area" options={CLUSTERS} value={cluster} onChange={radio.setCluster} />
      </ControlRow>
      {isBuzzing && (
        <Button
          label="Sounding: press its button"
          icon="bell-ring"
          variant="secondary"
          onPress={radio.pressButton}
        />
      )}
    </>
  );
};

export default RadioControls;
