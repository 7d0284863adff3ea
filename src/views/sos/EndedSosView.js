import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useTheme} from '../../assets/theme';
import Button from '../../components/Button';
import {closeScreen} from '../../navigation/routes';
import SosLayout from './SosLayout';
import SosRow from './SosRow';
import {useEndedSosStatus} from './useEndedSosStatus';

const EndedSosView = ({sos, header}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {title, detail, explanation, isEndQueued} = useEndedSosStatus(sos);
  return (
    <SosLayout
      header={header}
      tone={isEndQueued ? 'problem' : 'ended'}
      title={title}
      footer={<Button label={t('common.close')} onPress={() => closeScreen(navigation)} />}>
      <SosRow
        icon={isEndQueued ? 'clock-outline' : 'information-outline'}
        iconColor={isEndQueued ? colors.warning : colors.text}
        title={detail}
        subtitle={explanation}
      />
    </SosLayout>
  );
};

export default EndedSosView;
