import compact from 'lodash/compact';
import {useTranslation} from 'react-i18next';

import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import {SAMPLE_MEDIA_CREDITS} from '../../demo/sampleMedia';

/** Notices for the parts of the app that are not npm packages. */
const Credits = () => {
  const {t} = useTranslation();

  const renderSampleCredit = ({kind, title, copyright, license, licenseUrl}) => {
    const lines = compact([t(`settings.licences.samples.${kind}`), copyright, license, licenseUrl]);
    return <ListRow key={kind} title={title} subtitle={lines.join('\n')} />;
  };

  return (
    <Section title={t('settings.licences.credits')}>
      <ListRow title="FFmpeg" subtitle={t('settings.licences.ffmpeg')} />
      <ListRow title="Mapbox" subtitle={t('settings.licences.mapbox')} />
      <ListRow title="Material Design Icons" subtitle={t('settings.licences.icons')} />
      {SAMPLE_MEDIA_CREDITS.map(renderSampleCredit)}
    </Section>
  );
};

export default Credits;
