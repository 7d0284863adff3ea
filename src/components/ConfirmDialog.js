import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Modal} from 'react-native-paper';

import {createStyleHook, radius, useTheme} from '../assets/theme';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';
import ModalPortal from './ModalPortal';

/** A dialog that is open while it is mounted. Without `onConfirm` it has only the cancel button. */
const ConfirmDialog = ({
  icon,
  title,
  message,
  children,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isCancelPreferred,
  isPending,
  isConfirmDisabled,
  onConfirm,
  onCancel,
}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  return (
    <ModalPortal onClose={onCancel}>
      <Modal
        visible
        overlayAccessibilityLabel={t('common.close')}
        style={[styles.wrapper, {paddingBottom: keyboardHeight + 20}]}
        contentContainerStyle={styles.dialog}
        onDismiss={onCancel}>
        <ScrollView
          role="dialog"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {icon && <IconTile icon={icon} color={isDestructive ? colors.danger : undefined} />}
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message && <AppText color={colors.textSecondary}>{message}</AppText>}
          {children}
          <View style={styles.buttons}>
            {onConfirm && (
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                isLoading={isPending}
                disabled={isConfirmDisabled}
                onPress={onConfirm}
              />
            )}
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant={isCancelPreferred ? 'light' : 'secondary'}
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </Modal>
    </ModalPortal>
  );
};

const useStyles = createStyleHook(colors => ({
  wrapper: {padding: 20},
  dialog: {maxHeight: '100%', borderRadius: radius.sheet, backgroundColor: colors.surface},
  content: {padding: 20, gap: 12},
  buttons: {marginTop: 8, gap: 8},
}));

export default ConfirmDialog;
