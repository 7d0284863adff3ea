import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Modal} from 'react-native-paper';

import {createStyleHook, radius, useTheme} from '../assets/theme';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';
import ModalPortal from './ModalPortal';
import ScrollArea, {useWarningGate} from './ScrollArea';
import {useIsTallLayout} from './useIsTallLayout';

/**
 * A dialog that is open while it is mounted. Without `onConfirm` it has only the cancel button.
 * One that `isDestructive` can be confirmed only once all its content has been in view.
 */
const ConfirmDialog = ({
  icon,
  iconColor,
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
  const hasRoom = useIsTallLayout() && keyboardHeight === 0;
  const warningGate = useWarningGate();
  const harmlessVariant = isCancelPreferred ? 'secondary' : 'primary';
  return (
    <ModalPortal onClose={onCancel}>
      <Modal
        visible
        overlayAccessibilityLabel={t('common.close')}
        style={[styles.wrapper, {paddingBottom: keyboardHeight + 20}]}
        contentContainerStyle={styles.dialog}
        onDismiss={onCancel}>
        <View role="dialog" style={styles.body}>
          <ScrollArea
            warningGate={isDestructive ? warningGate : undefined}
            backgroundColor={colors.surface}
            contentContainerStyle={styles.content}>
            {icon && hasRoom && (
              <IconTile icon={icon} color={isDestructive ? colors.warning : iconColor} />
            )}
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message && <AppText color={colors.textSecondary}>{message}</AppText>}
            {children}
          </ScrollArea>
          <View style={[styles.buttons, !hasRoom && styles.buttonRow]}>
            {onConfirm && (
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : harmlessVariant}
                isLoading={isPending}
                disabled={isConfirmDisabled || warningGate.isLocked}
                style={styles.button}
                onPress={onConfirm}
              />
            )}
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant={isCancelPreferred ? 'light' : 'secondary'}
              style={styles.button}
              onPress={onCancel}
            />
          </View>
        </View>
      </Modal>
    </ModalPortal>
  );
};

const useStyles = createStyleHook(colors => ({
  wrapper: {padding: 20},
  dialog: {maxHeight: '100%', borderRadius: radius.sheet, backgroundColor: colors.surface},
  body: {flexShrink: 1, paddingVertical: 20},
  content: {paddingHorizontal: 20, paddingBottom: 16, gap: 12},
  buttons: {paddingHorizontal: 20, paddingTop: 4, gap: 8},
  buttonRow: {flexDirection: 'row-reverse', flexWrap: 'wrap'},
  button: {flexGrow: 1, maxWidth: '100%'},
}));

export default ConfirmDialog;
