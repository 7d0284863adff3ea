/**
 * The contracts of the `mapProvider` service and of `nativeViews.MapView`.
 *
 * @typedef {object} TileRegion One rectangle of map data, from zoom 0 to `maxZoom`.
 * @property {string} name
 * @property {{west, south, east, north}} bounds Never crosses the antimeridian.
 * @property {number} maxZoom
 *
 * @typedef {object} MapProvider It uses the network only while `downloadTileRegion` is pending.
 * @property {() => Promise<void>} start Resolves once a MapView may be mounted. Idempotent.
 * @property {(tileRegion: TileRegion, {onProgress, signal}) => Promise<void>} downloadTileRegion
 *   Starts or resumes a download, one at a time, and calls `onProgress({fraction, sizeBytes})`.
 *   Resolves when `tileRegion` is complete, and rejects with an AppError of MapErrorCode otherwise.
 *   It has no timeout. The AbortSignal `signal` ends it at once: with DOWNLOAD_STOPPED, unless
 *   `tileRegion` turns out to be complete.
 * @property {(name: string) => Promise<void>} deleteTileRegion Also resolves for an unknown `name`.
 * @property {() => Promise<void>} deleteAllTileRegions Also deletes cached data.
 *
 * @typedef {object} MapPin A React element that stays at a coordinate.
 * @property {string} id
 * @property {{latitude, longitude}} point
 * @property {{x, y}} anchor The element's part at `point`, from 0 (top left) to 1.
 * @property {boolean} [isInFront] Draws it above the pins that lack this flag. The order of
 *   `pins` decides nothing.
 * @property {React.ReactElement} element
 *
 * @typedef {object} MapLine A route or a track. A segment of one point is drawn as a dot.
 * @property {string} id
 * @property {{latitude, longitude}[][]} segments
 * @property {string} color
 * @property {number} widthPx
 * @property {string} casingColor Of the wider line below it.
 * @property {number} casingWidthPx
 *
 * @typedef {object} MapViewProps A MapView fills its parent, with north at the top.
 * @property {{latitude, longitude, zoom, width, height}} viewport
 * @property {MapPin[]} pins
 * @property {MapLine[]} lines The same array as long as they do not change.
 * @property {number} dimOpacity Of the black layer between the base map and the lines.
 * @property {{latitude, longitude, accuracyM} | null} ownFix Its accuracy is drawn as a circle.
 * @property {number} bottomInset The covered height, above which the attribution must stay.
 * @property {(camera) => void} onCameraChange Called when a pan or zoom by the user has ended.
 * @property {(point) => void} onLongPress
 * @property {() => void} onLoadFailure Called if the downloaded data cannot be displayed.
 */

export const MapErrorCode = {
  TOKEN_MISSING: 'MAP_TOKEN_MISSING',
  ACCESS_REFUSED: 'MAP_ACCESS_REFUSED',
  TOO_LARGE: 'MAP_TOO_LARGE',
  LIMIT_REACHED: 'MAP_LIMIT_REACHED',
  STORAGE_FULL: 'MAP_STORAGE_FULL',
  DOWNLOAD_STOPPED: 'MAP_DOWNLOAD_STOPPED',
  DOWNLOAD_INTERRUPTED: 'MAP_DOWNLOAD_INTERRUPTED',
  DOWNLOAD_INCOMPLETE: 'MAP_DOWNLOAD_INCOMPLETE',
  DOWNLOAD_FAILED: 'MAP_DOWNLOAD_FAILED',
};
