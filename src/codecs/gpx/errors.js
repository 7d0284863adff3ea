import AppError from '../../AppError';

const MAX_GPX_MEGABYTES = 25;
export const MAX_GPX_BYTES = MAX_GPX_MEGABYTES * 1_000_000;

export const GpxErrorCode = {
  TOO_LARGE: 'GPX_TOO_LARGE',
  WRONG_FORMAT: 'GPX_WRONG_FORMAT',
  UNSUPPORTED_ENCODING: 'GPX_UNSUPPORTED_ENCODING',
  TRUNCATED: 'GPX_TRUNCATED',
  MALFORMED: 'GPX_MALFORMED',
};

export const assertGpxSize = byteCount => {
  if (byteCount > MAX_GPX_BYTES) {
    const message = `file size must be at most ${MAX_GPX_BYTES} bytes, got ${byteCount}`;
    throw new AppError(GpxErrorCode.TOO_LARGE, message, {maxMegabytes: MAX_GPX_MEGABYTES});
  }
};

/** `index` is the offset in `text` of the element that `reason` is about. */
export const createMalformedError = (text, index, reason) => {
  const lineNumber = text.slice(0, index).split(/\r\n?|\n/).length;
  return new AppError(GpxErrorCode.MALFORMED, `line ${lineNumber}: ${reason}`, {lineNumber});
};
