import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyleHook, radius} from '../assets/theme';
import AppText from './AppText';
import {useGuardedPress} from './doubleTapGuard';
import ModalPortal from './ModalPortal';
import SheetHandle from './SheetHandle';
import {useBackButton} from './useBackButton';

// Leaves a strip of the backdrop to tap on, however long the content is.
const MIN_TOP_GAP = 56;

// Screen readers announce the library's own background and handle as sliders, in English.
const Background = ({style}) => {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
};
const Handle = () => {
  const styles = useStyles();
  return <SheetHandle style={styles.handle} />;
};

/** A modal bottom sheet that is open while it is mounted. Its content has no horizontal padding. */
const Sheet = ({title, onClose, children}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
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
          <BottomSheetScrollView contentContainerStyle={{paddingBottom: bottom + 16}}>
            {title && (
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
            )}
            {children}
          </BottomSheetScrollView>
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
}));

export default Sheet;
