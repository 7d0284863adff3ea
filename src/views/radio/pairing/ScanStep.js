import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import {selectPairedRadio} from '../../../redux/radio';
import RadioSummary from '../RadioSummary';
import BluetoothProblem from './BluetoothProblem';
import BluetoothReason from './BluetoothReason';
import NoRadioFound from './NoRadioFound';
import RadioActivity from './RadioActivity';
import ScanResults from './ScanResults';
import {useBluetoothAccess} from './useBluetoothAccess';
import {useRadioScan} from './useRadioScan';

const ScanStep = ({flow: {role, selectRadio}}) => {
  const {t} = useTranslation();
  const pairedRadio = useSelector(selectPairedRadio);
  const access = useBluetoothAccess();
  const scan = useRadioScan(access.canScan);

  if (access.needsRequest) {
    return <BluetoothReason isPending={access.isRequesting} onAllow={access.requestAccess} />;
  }
  const errorCode = access.errorCode ?? scan.errorCode;
  if (errorCode) {
    return <BluetoothProblem errorCode={errorCode} onRetry={scan.restartScan} />;
  }

  const radios = scan.radios.filter(radio => radio.id !== pairedRadio?.id);
  const isEmpty = radios.length === 0;
  const footer = scan.hasTimedOut && (
    <Button
      label={t('pairing.scan.searchAgain')}
      icon="refresh"
      variant={isEmpty ? 'primary' : 'secondary'}
      onPress={scan.restartScan}
    />
  );
  return (
    <Screen footer={footer}>
      {!isEmpty && <ScanResults radios={radios} radioRole={role} onSelect={selectRadio} />}
      {isEmpty && scan.hasTimedOut && <NoRadioFound hasPairedRadio={pairedRadio !== null} />}
      {isEmpty && !scan.hasTimedOut && (
        <RadioActivity
          icon="bluetooth"
          title={t('pairing.scan.searching')}
          message={t(`pairing.scan.hints.${role}`)}
        />
      )}
      {/* A connected radio does not advertise, so the scan cannot list it. */}
      {pairedRadio && role === 'member' && (
        <Section title={t('pairing.scan.current')}>
          <RadioSummary radio={pairedRadio} onPress={() => selectRadio(pairedRadio)} />
        </Section>
      )}
    </Screen>
  );
};

export default ScanStep;
