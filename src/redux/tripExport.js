import {exportGpx} from '../export/gpxExport';
import {exportLog} from '../export/logExport';
import {createYieldToEventLoop} from '../media/timeSlicing';
import {createThunk} from './createThunk';
import {selectPack} from './packs';

const FORMATS = {
  gpx: {exportText: exportGpx, mimeType: 'application/gpx+xml', uti: 'com.topografix.gpx'},
  txt: {exportText: exportLog, mimeType: 'text/plain', uti: 'public.utf8-plain-text'},
};

/** A pack's name can hold characters that mean something in a path or a URI. */
const getFileName = (packName, extension) =>
  `${['Ridgecall', ...(packName.match(/[\p{L}\p{N}]+/gu) ?? [])].join('-')}.${extension}`;

/** Takes {packId, extension: 'gpx' | 'txt', includesDirect}. Opens the share sheet. */
export const shareTripExport = createThunk(async (dependencies, request) => {
  const {messaging, sharing, appInfo, clock, i18n, getState} = dependencies;
  const {packId, extension, ...options} = request;
  const {exportText, ...fileType} = FORMATS[extension];
  const pack = selectPack(getState(), packId);
  const text = await exportText(pack, {
    ...options,
    messaging,
    i18n,
    timeZone: appInfo.getTimeSettings().timeZone,
    now: clock.getTime(),
    yieldToEventLoop: createYieldToEventLoop(clock),
  });
  await sharing.shareFile({...fileType, name: getFileName(pack.name, extension), text});
});
