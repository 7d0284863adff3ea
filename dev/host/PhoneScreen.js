import {useEffect, useState} from 'react';

import LockScreen from './LockScreen';
import NotificationBanner from './NotificationBanner';
import SoundBadges from './SoundBadges';
import SystemBars, {HOME_BAR_HEIGHT, STATUS_BAR_HEIGHT} from './SystemBars';
import SystemDialog from './SystemDialog';

const IFRAME_STYLE = {width: '100%', height: '100%', border: 0};

/** The app's iframe, under what the phone's operating system draws. */
const PhoneScreen = ({phone, time, hasSystemBars}) => {
  const [frameStyle, setFrameStyle] = useState(null);
  const {isLocked, bluetoothState} = phone.device.getControls();
  const {dialog} = phone.system;
  const topInset = hasSystemBars ? STATUS_BAR_HEIGHT : 0;
  const bottomInset = hasSystemBars ? HOME_BAR_HEIGHT : 0;

  // public/index.html turns these properties into the app's safe-area insets.
  useEffect(() => {
    frameStyle?.setProperty('--status-bar-height', `${topInset}px`);
    frameStyle?.setProperty('--home-bar-height', `${bottomInset}px`);
  }, [bottomInset, frameStyle, topInset]);

  return (
    <>
      <iframe
        title={phone.name}
        src={`?phone=${phone.index}`}
        inert={isLocked || dialog !== null}
        style={IFRAME_STYLE}
        onLoad={event => setFrameStyle(event.target.contentDocument.documentElement.style)}
      />
      <NotificationBanner phone={phone} topInset={topInset} isHidden={isLocked} />
      {dialog && <SystemDialog {...dialog} />}
      {isLocked && <LockScreen phone={phone} time={time} />}
      {hasSystemBars && <SystemBars time={time} isBluetoothOn={bluetoothState === 'on'} />}
      <SoundBadges phone={phone} />
    </>
  );
};

export default PhoneScreen;
