import {StyleSheet} from 'react-native';

import {DARK_PALETTE} from '../../src/assets/palette';
import Icon from '../../src/components/Icon';
import IconTile from '../../src/components/IconTile';
import ListRow from '../../src/components/ListRow';
import Section from '../../src/components/Section';
import {reloadWithParameter} from './options';
import {SCENARIOS} from '../scenarios';

const ScenarioList = ({currentName}) => (
  <Section title="Scenarios">
    {Object.entries(SCENARIOS).map(([name, {title, description, icon}]) => {
      const isCurrent = name === currentName;
      const color = isCurrent ? DARK_PALETTE.primaryText : DARK_PALETTE.textSecondary;
      return (
        <ListRow
          key={name}
          aria-current={isCurrent}
          leading={<IconTile icon={icon} color={color} size={36} />}
          title={title}
          subtitle={description}
          trailing={isCurrent && <Icon name="check" size={20} color={color} />}
          style={styles.row}
          onPress={() => reloadWithParameter('scenario', name)}
        />
      );
    })}
  </Section>
);

const styles = StyleSheet.create({
  row: {minHeight: 56, paddingVertical: 8},
});

export default ScenarioList;
