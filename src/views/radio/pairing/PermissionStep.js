import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import StatusLine from '../../../components/StatusLine';
import StatusMessage from '../../../components/StatusMessage';
import {useCommand} from '../../../components/useCommand';
import {requestPermission} from '../../../redux/permissions';

const ICONS_BY_PERMISSION = {notifications: 'bell-ring-outline', location: 'map-marker-radius'};

/** The flow continues whatever the user answers. */
const PermissionStep = ({flow: {step: permissionName, radio, completeStep}}) => {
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
      <View style={styles.confirmation}>
        <StatusLine isOk text={t('pairing.paired', {name: radio.name})} />
      </View>
      <StatusMessage
        icon={ICONS_BY_PERMISSION[permissionName]}
        title={t(`pairing.${permissionName}.title`)}
        message={t(`pairing.${permissionName}.reason`)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  confirmation: {alignItems: 'center'},
});

export default PermissionStep;
