import {StyleSheet, View} from 'react-native';

import {useTheme} from '../assets/theme';
import AppText from './AppText';
import Icon from './Icon';
import Section from './Section';

/** A card of sentences. Each of `tips` is {icon, text}, optionally with a title and a color. */
const TipList = ({title, tips}) => {
  const {colors} = useTheme();
  return (
    <Section title={title}>
      <View style={styles.list}>
        {tips.map(tip => (
          <View key={tip.icon} style={styles.row}>
            <Icon name={tip.icon} size={22} color={tip.color ?? colors.primaryText} />
            <View style={styles.texts}>
              {tip.title && <AppText variant="bodyBold">{tip.title}</AppText>}
              <AppText color={tip.title ? colors.textSecondary : colors.text}>{tip.text}</AppText>
            </View>
          </View>
        ))}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  list: {padding: 16, gap: 16},
  row: {flexDirection: 'row', gap: 12},
  texts: {flex: 1, gap: 2},
});

export default TipList;
