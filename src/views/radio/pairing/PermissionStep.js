import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useTheme} from '../../../assets/theme';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import StatusMessage from '../../../components/StatusMessage';
import {useCommand} from '../../../components/useCommand';
import {useIsScreenVisible} from '../../../components/useIsScreenVisible';
import {requestPermission} from '../../../redux/permissions';

const PICTURES_BY_PERMISSION = {
  notifications: {illustration: 'chat', icon: 'bell-ring-outline'},
  location: {illustration: 'route', icon: 'map-marker-radius'},
};

/** Gives the reason behind the system's prompt. The flow continues whatever the user answers. */
const PermissionStep = ({flow: {step: permissionName, knownRadio, completeStep}}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const isVisible = useIsScreenVisible();
  const hasRequestedRef = useRef(false);
  const finishStep = useEffectEvent(completeStep);

  // The system shows no prompt for an app in the background.
  useEffect(() => {
    if (isVisible && !hasRequestedRef.current) {
      hasRequestedRef.current = true;
      runCommand(requestPermission(permissionName)).then(() => finishStep());
    }
  }, [isVisible, permissionName, runCommand]);

  return (
    <Screen>
      <Section>
        <ListRow
          leading={<Icon name="check-circle" color={colors.success} />}
          title={t('pairing.paired')}
          subtitle={knownRadio.name}
        />
      </Section>
      <StatusMessage
        {...PICTURES_BY_PERMISSION[permissionName]}
        title={t(`pairing.${permissionName}.title`)}
        message={t(`pairing.${permissionName}.reason`)}
      />
    </Screen>
  );
};

export default PermissionStep;
