import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

/**
 * Returns {result, isUnreadable} of the thunk `decodeData(data)`. `data` may be null.
 * When `data` changes, the previous result stays until the new one is ready, so the calling
 * component needs a `key` per message.
 */
export const useDecodedMedia = (decodeData, data) => {
  const dispatch = useDispatch();
  const [result, setResult] = useState(null);
  const [unreadableData, setUnreadableData] = useState(null);

  useEffect(() => {
    if (data === null) {
      return undefined;
    }
    let isCurrent = true;
    dispatch(decodeData(data)).then(
      newResult => isCurrent && setResult(newResult),
      () => isCurrent && setUnreadableData(data),
    );
    return () => {
      isCurrent = false;
    };
  }, [data, decodeData, dispatch]);

  return {result, isUnreadable: data !== null && data === unreadableData};
};
