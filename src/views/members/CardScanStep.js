import {useTranslation} from 'react-i18next';

import ScannerStep from '../../components/qr/ScannerStep';
import {useScanCommand} from '../../components/qr/useScanCommand';
import {inspectJoinCard} from '../../redux/membership';

/** `onCardScanned` gets {nodeId, callsign, isAdmitted, qrText} of a card that is not refused. */
const CardScanStep = ({header, packId, onCardScanned}) => {
  const {t} = useTranslation();
  const {scanCode, scanError} = useScanCommand({
    createCommand: qrText => inspectJoinCard({packId, qrText}),
    onSuccess: (card, qrText) => onCardScanned({...card, qrText}),
  });
  return (
    <ScannerStep
      header={header}
      step={{stepNumber: 1, title: t('admission.scanTitle'), message: t('admission.scanMessage')}}
      scanError={scanError}
      onCodeScanned={scanCode}
    />
  );
};

export default CardScanStep;
