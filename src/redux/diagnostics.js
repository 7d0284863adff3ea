import {createThunk} from './createThunk';
import {selectAlertProblems} from './permissions';
import {selectPairedRadio} from './radio';

/** The fields of the logger's 'app' event. */
export const selectAppEvent = ({app: {status, failureCode}}) => ({status, failureCode});

/** The fields of the logger's 'radio' event. */
export const selectRadioEvent = state => ({
  connectionStatus: state.radio.connectionStatus,
  radioProblem: state.outbox.radioProblem,
  model: selectPairedRadio(state)?.model,
  firmwareVersion: selectPairedRadio(state)?.firmwareVersion,
});

/** Opens the share sheet with the versions and the log. It reads neither database nor keychain. */
export const shareDiagnostics = createThunk(({appInfo, logger, sharing, getState}) => {
  const state = getState();
  const permissions = Object.entries(state.permissions.statuses).map(entry => entry.join('='));
  const lines = [
    `Ridgecall ${appInfo.getVersion()}`,
    `System: ${appInfo.getSystem()}`,
    `Permissions: ${permissions.join(' ')}`,
    `Alert problems: ${selectAlertProblems(state).join(' ') || 'none'}`,
    '',
    logger.getText(),
    '',
  ];
  return sharing.shareFile({
    name: 'ridgecall-diagnostics.txt',
    text: lines.join('\n'),
    mimeType: 'text/plain',
    uti: 'public.plain-text',
  });
});
