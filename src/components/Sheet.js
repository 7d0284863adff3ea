import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyleHook, radius, useTheme} from '../assets/theme';
import AppText from './AppText';
import {useGuardedPress} from './doubleTapGuard';
import ModalPortal from './ModalPortal';
import ScrollArea from './ScrollArea';
import SheetHandle from './SheetHandle';
import {useBackButton} from './useBackButton';

// Leaves a strip of the backdrop to tap on, however long the content is.
const MIN_TOP_GAP = 56;
const BOTTOM_PADDING = 16;

// Screen readers announce the library's own background and handle as sliders, in English.
const Background = ({style}) => {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
};
const Handle = () => {
  const styles = useStyles();
  return <SheetHandle style={styles.handle} />;
};

/**
 * A modal bottom sheet that is open while it is mounted. Its content scrolls and has no horizontal
 * padding, and its `footer` stays in view.
 */
const Sheet = ({title, footer, onClose, children}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  // The sheet takes its height from the scrolling content, which therefore includes the footer's.
  const [footerHeight, setFooterHeight] = useState(bottom);
  const handleBackdropPress = useGuardedPress(onClose);
  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <ModalPortal onClose={onClose}>
      <View
        role="dialog"
        aria-label={title}
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={onClose}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={handleBackdropPress}
          style={styles.backdrop}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={top + MIN_TOP_GAP}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}>
          <ScrollArea
            ScrollComponent={BottomSheetScrollView}
            backgroundColor={colors.surface}
            coveredHeight={footerHeight}>
            {title && (
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
            )}
            {children}
            <View style={{height: footerHeight + BOTTOM_PADDING}} />
          </ScrollArea>
          <View
            style={[styles.bottomBar, {paddingBottom: bottom}]}
            onLayout={({nativeEvent}) => setFooterHeight(nativeEvent.layout.height)}>
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </BottomSheet>
      </View>
    </ModalPortal>
  );
};

const useStyles = createStyleHook(colors => ({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {margin: 10},
  title: {paddingHorizontal: 16, paddingBottom: 12},
  bottomBar: {backgroundColor: colors.surface},
  footer: {padding: 16, paddingTop: 4, gap: 8},
}));

export default Sheet;
