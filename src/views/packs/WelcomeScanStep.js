import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ScannerStep from '../../components/qr/ScannerStep';
import {useScanCommand} from '../../components/qr/useScanCommand';
import {scanWelcome} from '../../redux/membership';
import WelcomeProgress from './WelcomeProgress';

const WelcomeScanStep = ({header, onJoined}) => {
  const {t} = useTranslation();
  const [partTexts, setPartTexts] = useState([]);
  const [progress, setProgress] = useState(null);

  const {scanCode, scanError} = useScanCommand({
    createCommand: qrText => scanWelcome([...partTexts, qrText]),
    onSuccess: ({packId, partCount, partIndices}, qrText) => {
      // A part of another welcome starts a new collection, which drops the earlier texts.
      setPartTexts([...partTexts, qrText].slice(-partIndices.length));
      setProgress({partCount, partIndices});
      if (packId) {
        onJoined();
      }
    },
  });

  const scanNewPart = qrText => {
    if (!partTexts.includes(qrText)) {
      scanCode(qrText);
    }
  };

  return (
    <ScannerStep
      header={header}
      step={{stepNumber: 2, title: t('joining.scanWelcome'), message: t('joining.scanMessage')}}
      scanError={scanError}
      progress={progress && <WelcomeProgress {...progress} />}
      onCodeScanned={scanNewPart}
    />
  );
};

export default WelcomeScanStep;
