// The steps at which the user chooses a label or a PIN.
import maxBy from 'lodash/maxBy';
import omit from 'lodash/omit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import Illustration from '../../../components/illustrations/Illustration';
import {useWarningGate} from '../../../components/ScrollArea';
import TipList from '../../../components/TipList';
import {FIRST_NUMBERED_LABEL, getNextLabel, suggestLabel} from '../../../radio/rules/label';
import {generatePin} from '../../../radio/rules/pin';
import {selectKnownRadios, selectPairedRadio} from '../../../redux/radio';
import {BandCard} from '../BandBanner';
import {hasSavedPin} from '../SavedPinList';
import {SettingField, useSettingField} from '../SettingField';
import {getRadioRole} from './pairingSteps';
import {CandidateCard, StepHeading, StepScreen, useSafetyNotice} from './StepParts';

/** Continues the labels and the PIN of the last of `otherRadios` that was prepared for a member. */
const suggestBatch = otherRadios => {
  const preparedRadios = otherRadios.filter(
    radio => radio.role === 'member' && /\d$/.test(radio.label) && hasSavedPin(radio),
  );
  const lastRadio = maxBy(preparedRadios, 'setUpAt');
  return lastRadio
    ? {label: getNextLabel(lastRadio.label), pin: lastRadio.pins[0]}
    : {label: FIRST_NUMBERED_LABEL, pin: generatePin()};
};

export const BatchStep = ({flow: {startBatch}}) => {
  const {t} = useTranslation();
  const knownRadios = useSelector(selectKnownRadios);
  const pairedRadio = useSelector(selectPairedRadio);
  const [suggestion] = useState(() =>
    suggestBatch(Object.values(omit(knownRadios, [pairedRadio?.id]))),
  );
  const labelField = useSettingField('label', suggestion.label);
  const pinField = useSettingField('pin', String(suggestion.pin));

  const submitFields = () =>
    labelField.submitValue(nextLabel => pinField.submitValue(pin => startBatch({pin, nextLabel})));

  return (
    <StepScreen proceedLabel={t('pairing.batch.start')} onProceed={submitFields}>
      <StepHeading title={t('pairing.batch.title')} message={t('pairing.batch.message')} />
      <SettingField
        field={labelField}
        label={t('pairing.batch.firstLabel')}
        hint={t('pairing.batch.firstLabelHint')}
      />
      <SettingField
        field={pinField}
        label={t('pairing.batch.pin')}
        hint={t('pairing.batch.pinHint')}
      />
      <Illustration isCentered name="radios" />
    </StepScreen>
  );
};

export const ConsentStep = ({
  flow: {purpose, batch, info, knownRadio, startSetup, returnToScan},
}) => {
  const {t} = useTranslation();
  const role = getRadioRole(purpose);
  const labelField = useSettingField('label', batch?.nextLabel ?? suggestLabel(info, role));
  const {safetyTips, acceptSafetyNotice} = useSafetyNotice();
  const warningGate = useWarningGate();

  const handleLabel = label => {
    acceptSafetyNotice();
    startSetup(label);
  };

  const warnings = [
    {icon: 'swap-horizontal', text: t('pairing.consent.channel')},
    {icon: 'restore', text: t('pairing.consent.reset')},
    ...safetyTips,
  ];
  return (
    <StepScreen
      proceedLabel={t(`pairing.consent.accept.${role}`)}
      warningGate={warningGate}
      onProceed={() => labelField.submitValue(handleLabel)}
      onChooseAnother={returnToScan}>
      <BandCard />
      <StepHeading
        title={t(`pairing.consent.titles.${role}`)}
        message={t(`pairing.consent.purposes.${purpose}`)}
      />
      <CandidateCard radio={knownRadio} />
      <View onLayout={warningGate.onWarningLayout}>
        <TipList tips={warnings} />
      </View>
      <SettingField field={labelField} />
    </StepScreen>
  );
};
