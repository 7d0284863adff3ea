import {useTranslation} from 'react-i18next';

import {useTheme} from '../../../assets/theme';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import StatusMessage from '../../../components/StatusMessage';
import {useCommand} from '../../../components/useCommand';
import {requestPermission} from '../../../redux/permissions';

const ICONS_BY_PERMISSION = {notifications: 'bell-ring-outline', location: 'map-marker-radius'};

/** The flow continues whatever the user answers. */
const PermissionStep = ({flow: {step: permissionName, radio, completeStep}}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();

  const footer = (
    <>
      <Button
        label={t(`pairing.${permissionName}.allow`)}
        isLoading={isPending}
        onPress={() => runCommand(requestPermission(permissionName), {onSuccess: completeStep})}
      />
      <Button
        label={t('common.notNow')}
        variant="text"
        disabled={isPending}
        onPress={completeStep}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Section>
        <ListRow
          leading={<Icon name="check-circle" color={colors.success} />}
          title={t('pairing.paired')}
          subtitle={radio.name}
        />
      </Section>
      <StatusMessage
        icon={ICONS_BY_PERMISSION[permissionName]}
        title={t(`pairing.${permissionName}.title`)}
        message={t(`pairing.${permissionName}.reason`)}
      />
    </Screen>
  );
};

export default PermissionStep;
