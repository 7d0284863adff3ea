import {useCommand} from '../../components/useCommand';
import {sendPosition} from '../../redux/positions';
import {useCurrentFix} from './sharing/useCurrentFix';

/** `sharePosition()` queues this phone's current position in `thread`. Render `sharingDialogs`. */
export const useSharePosition = (thread, {onQueued} = {}) => {
  const {runCommand} = useCommand();
  const {runWithFix, fixDialogs} = useCurrentFix();
  const queuePosition = fix => runCommand(sendPosition(thread, fix), {onSuccess: onQueued});
  return {sharePosition: () => runWithFix(queuePosition), sharingDialogs: fixDialogs};
};
