import {useTranslation} from 'react-i18next';

import Header from '../../components/Header';
import Screen from '../../components/Screen';

/** The frame that every step of SendPhotoScreen shares. */
const PhotoStep = ({footer, children}) => {
  const {t} = useTranslation();
  return (
    <Screen header={<Header title={t('photo.title')} />} footer={footer}>
      {children}
    </Screen>
  );
};

export default PhotoStep;
