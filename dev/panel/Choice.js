import Chip from './Chip';
import ChipGroup from './ChipGroup';

/** `options` is a list of [value, label]. */
const Choice = ({label, options, value, onChange}) => (
  <ChipGroup role="radiogroup" aria-label={label}>
    {options.map(([optionValue, optionLabel]) => (
      <Chip
        key={optionLabel}
        role="radio"
        aria-checked={optionValue === value}
        label={optionLabel}
        isSelected={optionValue === value}
        onPress={() => onChange(optionValue)}
      />
    ))}
  </ChipGroup>
);

export default Choice;
