import Chip from './Chip';
import ChipGroup from './ChipGroup';
import Note from './Note';
import {usePanelAction} from './usePanelAction';

const DAMAGE_LABELS = {
  emptyDatabase: 'Empty the database',
  truncateDatabase: 'Truncate the database',
  deleteKeys: 'Lose the keys',
};

const StorageControls = ({phone}) => {
  const {runAction, failureNote} = usePanelAction();
  return (
    <>
      <ChipGroup>
        {Object.entries(DAMAGE_LABELS).map(([damage, label]) => (
          <Chip
            key={damage}
            label={label}
            onPress={() => runAction(() => phone.restartWithDamage(damage))}
          />
        ))}
      </ChipGroup>
      {failureNote ?? <Note>Each restarts the app.</Note>}
    </>
  );
};

export default StorageControls;
