import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import ConfirmDialog from '../../components/ConfirmDialog';
import NameDialog from '../../components/NameDialog';
import SquareButton from '../../components/SquareButton';
import {useCommand} from '../../components/useCommand';
import {canEditMapItem, MAX_MAP_ITEM_NAME_LENGTH} from '../../protocol/mapItemBodies';
import {removeMapItem, renameMapItem} from '../../redux/mapItems';
import {selectPack} from '../../redux/packs';

/**
 * Returns the `editButtons` that rename and remove a PlaceView or RouteView, as far as the user may,
 * and the open `editDialog` or null. `item` may be null.
 */
export const useMapItemEditing = (packId, item) => {
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  const pack = useSelector(state => selectPack(state, packId));
  const [dialogName, setDialogName] = useState(null);
  if (!pack || !item || !(item.isDirect || canEditMapItem(pack, item))) {
    return {editButtons: null, editDialog: null};
  }

  const {itemId, name, isDirect} = item;
  const closeDialog = () => setDialogName(null);
  const runEdit = thunk => runCommand(thunk, {onSuccess: closeDialog});
  const dialogs = {
    rename: (
      <NameDialog
        title={t('places.renameTitle')}
        initialName={name}
        maxNameLength={MAX_MAP_ITEM_NAME_LENGTH}
        confirmLabel={t('places.renameForEveryone')}
        isPending={isPending}
        onSubmit={newName => runEdit(renameMapItem({packId, itemId, name: newName}))}
        onCancel={closeDialog}
      />
    ),
    remove: (
      <ConfirmDialog
        isDestructive
        icon="trash-can-outline"
        title={t('places.removeTitle', {name})}
        message={t(isDirect ? 'places.removeDirectMessage' : 'places.removeMessage')}
        confirmLabel={t(isDirect ? 'places.removeForMe' : 'places.removeForEveryone')}
        isPending={isPending}
        onConfirm={() => runEdit(removeMapItem({packId, itemId}))}
        onCancel={closeDialog}
      />
    ),
  };
  const editButtons = (
    <>
      {!isDirect && (
        <SquareButton
          icon="pencil-outline"
          label={t('places.renameLabel', {name})}
          onPress={() => setDialogName('rename')}
        />
      )}
      <SquareButton
        icon="trash-can-outline"
        label={t('places.removeLabel', {name})}
        onPress={() => setDialogName('remove')}
      />
    </>
  );
  return {editButtons, editDialog: dialogs[dialogName] ?? null};
};
