import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import QrCard from '../../components/qr/QrCard';
import {useServices} from '../../components/ServicesContext';
import {SECOND_MS} from '../../timeUnits';

// A slow Android phone decodes about three frames in this time.
const PART_DURATION_MS = SECOND_MS;

/** Cycles through the parts of a welcome. `packName` is the caption of a welcome with one part. */
const WelcomeCard = ({qrTexts, packName}) => {
  const {t} = useTranslation();
  const {clock} = useServices();
  const [tickCount, setTickCount] = useState(0);
  const isMultipart = qrTexts.length > 1;

  useEffect(() => {
    if (!isMultipart) {
      return undefined;
    }
    const timerId = clock.setTimeout(() => setTickCount(tickCount + 1), PART_DURATION_MS);
    return () => clock.clearTimeout(timerId);
  }, [clock, isMultipart, tickCount]);

  // Encoding every part in the first render would block the screen, so each mounts in its turn.
  const reachedTexts = qrTexts.slice(0, tickCount + 1);
  const partIndex = tickCount % qrTexts.length;
  const partLabel = t('admission.welcomePart', {number: partIndex + 1, total: qrTexts.length});
  return (
    <QrCard
      qrTexts={reachedTexts}
      visibleIndex={partIndex}
      label={t('admission.welcomeLabel')}
      caption={isMultipart ? partLabel : packName}
    />
  );
};

export default WelcomeCard;
