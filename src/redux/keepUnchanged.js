import {isDraft, original} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

/** Returns `newValue` with the references of its unchanged parts, which then do not re-render. */
export const keepUnchanged = (oldValue, newValue) =>
  copyWithStructuralSharing(isDraft(oldValue) ? original(oldValue) : oldValue, newValue);
