import Section from '../../src/components/Section';
import Note from './Note';
import RadioControls from './RadioControls';
import RadioLog from './RadioLog';
import SliderRow from './SliderRow';

const MeshTab = ({preview}) => {
  const {mesh} = preview;
  const repeaters = mesh.getRadios().filter(radio => radio.getState().role === 'repeater');

  const setLossPct = lossPct => {
    mesh.setLossRate(lossPct / 100);
    preview.reportChange();
  };

  return (
    <>
      <Section title="Conditions" isPadded>
        <SliderRow
          label="Packet loss"
          value={Math.round(100 * mesh.getLossRate())}
          onChange={setLossPct}
        />
        <Note>
          Radios share one channel, so packets can also collide. The valley and the far side reach
          each other only through a radio on the pass.
        </Note>
      </Section>
      {repeaters.map(radio => (
        <Section key={radio.id} title={`Repeater · ${radio.getState().name}`} isPadded>
          <RadioControls radio={radio} />
        </Section>
      ))}
      <RadioLog preview={preview} />
    </>
  );
};

export default MeshTab;
