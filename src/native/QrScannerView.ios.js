import {useObjectOutput} from 'react-native-vision-camera';

import BackCamera from './BackCamera';

// The library recreates the output whenever the identity of this array changes.
const OBJECT_TYPES = ['qr'];

const QrScannerView = ({style, isActive, onCodeScanned, onError}) => {
  const objectOutput = useObjectOutput({
    types: OBJECT_TYPES,
    // A code with binary content has no value.
    onObjectsScanned: codes =>
      codes.filter(code => code.value).forEach(code => onCodeScanned(code.value)),
  });

  return (
    <BackCamera style={style} isActive={isActive} outputs={[objectOutput]} onError={onError} />
  );
};

export default QrScannerView;
