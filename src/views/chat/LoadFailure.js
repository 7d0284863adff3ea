import {useTranslation} from 'react-i18next';

import {useTheme} from '../../assets/theme';
import Button from '../../components/Button';
import StatusMessage from '../../components/StatusMessage';
import {useErrorText} from '../../components/useErrorText';

/** Replaces a list of messages whose query failed with `error`. */
const LoadFailure = ({error, onRetry}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const errorText = useErrorText(error);
  return (
    <StatusMessage
      icon="message-alert-outline"
      color={colors.warning}
      title={t('chat.loadFailed')}
      message={errorText}>
      <Button icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
    </StatusMessage>
  );
};

export default LoadFailure;
