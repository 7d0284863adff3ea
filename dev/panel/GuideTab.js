import range from 'lodash/range';
import {StyleSheet, View} from 'react-native';

import {DARK_PALETTE} from '../../src/assets/palette';
import AppText from '../../src/components/AppText';
import Section from '../../src/components/Section';
import {reloadWithParameter} from './options';
import {SCENARIOS} from '../scenarios';
import {MAX_PHONE_COUNT} from '../simulation/radios';
import Chip from './Chip';
import Choice from './Choice';
import Note from './Note';
import ScenarioList from './ScenarioList';

const PHONE_COUNTS = range(1, MAX_PHONE_COUNT + 1).map(count => [count, String(count)]);

const GuideTab = ({preview, scenarioName, onReset}) => (
  <>
    <Section title="Try this first" isPadded>
      {SCENARIOS[scenarioName].hints.map((hint, index) => (
        <View key={hint} style={styles.hint}>
          <AppText
            variant="captionBold"
            color={DARK_PALETTE.primaryText}
            isCentered
            style={styles.number}>
            {index + 1}
          </AppText>
          <AppText style={styles.hintText}>{hint}</AppText>
        </View>
      ))}
    </Section>
    <ScenarioList currentName={scenarioName} />
    <Section title="Number of phones" isPadded>
      <Choice
        label="Number of phones"
        options={PHONE_COUNTS}
        value={preview.phones.length}
        onChange={count => reloadWithParameter('phones', count)}
      />
    </Section>
    <Section title="Saved data" isPadded>
      <Note>This browser keeps each scenario’s phones, members and time until you reset it.</Note>
      <Chip
        label="Reset this scenario"
        icon="restore"
        color={DARK_PALETTE.warning}
        onPress={onReset}
      />
    </Section>
  </>
);

const styles = StyleSheet.create({
  hint: {flexDirection: 'row', gap: 12},
  number: {
    width: 22,
    height: 22,
    lineHeight: 22,
    borderRadius: 11,
    backgroundColor: DARK_PALETTE.primaryContainer,
  },
  hintText: {flex: 1, fontSize: 15},
});

export default GuideTab;
