import {useEffect, useEffectEvent, useRef, useState} from 'react';

import BackCamera from './BackCamera';
import {startSnapshotScan} from './snapshotScan';

/** Decodes snapshots of the preview, because the library's Android scanner links ML Kit. */
const QrScannerView = ({style, isActive, onCodeScanned, onError}) => {
  const cameraRef = useRef(null);
  const [isPreviewRunning, setIsPreviewRunning] = useState(false);
  const reportCode = useEffectEvent(text => onCodeScanned(text));
  const reportError = useEffectEvent(error => onError(error));

  useEffect(() => {
    if (!isActive || !isPreviewRunning) {
      return undefined;
    }
    return startSnapshotScan({
      takeSnapshot: () => cameraRef.current.takeSnapshot(),
      onCodeScanned: reportCode,
      onError: reportError,
    });
  }, [isActive, isPreviewRunning]);

  return (
    <BackCamera
      ref={cameraRef}
      style={style}
      isActive={isActive}
      onPreviewStarted={() => setIsPreviewRunning(true)}
      onPreviewStopped={() => setIsPreviewRunning(false)}
      onError={onError}
    />
  );
};

export default QrScannerView;
