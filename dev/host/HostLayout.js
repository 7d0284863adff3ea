import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {DARK_PALETTE} from '../../src/assets/palette';
import {applyOpacity} from '../../src/assets/theme';
import Icon from '../../src/components/Icon';
import Touchable from '../../src/components/Touchable';
import ControlPanel from '../panel/ControlPanel';
import PhoneFrame, {getFrameScale} from './PhoneFrame';
import PhoneScreen from './PhoneScreen';
import {usePreviewUpdates} from './usePreviewUpdates';

const MIN_FRAMED_WINDOW_WIDTH = 760;
const PANEL_WIDTH = 400;
const DEFAULT_PHONE_SIZE = {width: 390, height: 844};

/**
 * Framed phones beside the panel or, in a narrow window, the selected phone alone. Both layouts
 * have the same element tree, because an iframe that is remounted loads again.
 */
const HostLayout = ({preview, options, onReset}) => {
  usePreviewUpdates(preview);
  const {width, height} = useWindowDimensions();
  const [selectedPhone, selectPhone] = useState(preview.phones[0]);
  const [isPanelOpen, setPanelOpen] = useState(false);

  const isFramed = width >= MIN_FRAMED_WINDOW_WIDTH;
  const size = options.phoneSize ?? DEFAULT_PHONE_SIZE;
  const scale = getFrameScale(size, {width: (width - PANEL_WIDTH) / preview.phones.length, height});

  return (
    <View style={styles.page}>
      <View style={styles.phones}>
        {preview.phones.map(phone => (
          <PhoneFrame
            key={phone.index}
            phone={phone}
            frame={isFramed ? {...size, scale} : null}
            isSelected={phone === selectedPhone}>
            <PhoneScreen
              phone={phone}
              time={preview.clock.getTime()}
              hasSystemBars={isFramed || options.phoneSize !== null}
            />
          </PhoneFrame>
        ))}
      </View>

      {isFramed || isPanelOpen ? (
        <ControlPanel
          preview={preview}
          scenarioName={options.scenarioName}
          phone={selectedPhone}
          style={isFramed ? styles.sidePanel : StyleSheet.absoluteFill}
          onSelectPhone={selectPhone}
          onReset={onReset}
          onClose={isFramed ? null : () => setPanelOpen(false)}
        />
      ) : (
        <Touchable
          testID="edge-tab"
          aria-label="Open the preview panel"
          style={styles.edgeTab}
          onPress={() => setPanelOpen(true)}>
          <Icon name="tune-vertical" size={13} color={DARK_PALETTE.primaryText} />
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1, flexDirection: 'row'},
  phones: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundImage: `radial-gradient(at 50% 40%, ${DARK_PALETTE.surfaceVariant}, ${DARK_PALETTE.background} 80%)`,
  },
  sidePanel: {width: PANEL_WIDTH, borderLeftWidth: 1, borderColor: DARK_PALETTE.surfaceVariant},
  // As narrow as the screens' margin, so that it covers no control of the app.
  edgeTab: {
    position: 'absolute',
    right: 0,
    top: '42%',
    width: 16,
    height: 56,
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: applyOpacity(DARK_PALETTE.outline, 0.92),
  },
});

export default HostLayout;
