export const SMALL_PHONE = {width: 320, height: 568};
export const SMALL_PHONE_WITH_LARGE_TEXT = {...SMALL_PHONE, fontScale: 2};
