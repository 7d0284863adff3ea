import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {DARK_PALETTE} from '../../src/assets/palette';
import AppText from '../../src/components/AppText';
import IconButton from '../../src/components/IconButton';
import Touchable from '../../src/components/Touchable';
import AppIcon from './AppIcon';
import GuideTab from './GuideTab';
import MembersTab from './MembersTab';
import MeshTab from './MeshTab';
import Note from './Note';
import PhoneTab from './PhoneTab';
import TimeControls from './TimeControls';

const TABS = {Guide: GuideTab, Phone: PhoneTab, Members: MembersTab, Mesh: MeshTab};

/** Each tab gets {preview, phone, scenarioName, onSelectPhone, onReset}. */
const ControlPanel = ({style, onClose, ...tabProps}) => {
  const [tabName, setTabName] = useState('Guide');
  const Tab = TABS[tabName];
  return (
    <View role="complementary" aria-label="Preview panel" style={[styles.panel, style]}>
      <View style={styles.header}>
        <AppIcon />
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            Ridgecall preview
          </AppText>
          <Note>The real app, on simulated radios</Note>
        </View>
        {onClose && <IconButton icon="close" label="Close the preview panel" onPress={onClose} />}
      </View>
      <View role="tablist" style={styles.tabs}>
        {Object.keys(TABS).map(name => (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === tabName}
            style={[styles.tab, name === tabName && styles.selectedTab]}
            onPress={() => setTabName(name)}>
            <AppText
              variant="bodyBold"
              color={name === tabName ? DARK_PALETTE.primaryText : DARK_PALETTE.textSecondary}
              style={styles.tabLabel}>
              {name}
            </AppText>
          </Touchable>
        ))}
      </View>
      <ScrollView
        key={tabName}
        role="tabpanel"
        style={styles.body}
        contentContainerStyle={styles.content}>
        <Tab {...tabProps} />
      </ScrollView>
      <TimeControls preview={tabProps.preview} />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {backgroundColor: DARK_PALETTE.surface},
  header: {padding: 16, paddingBottom: 4, flexDirection: 'row', alignItems: 'center', gap: 12},
  titles: {flex: 1},
  tabs: {flexDirection: 'row', paddingHorizontal: 16},
  tab: {
    flex: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: {borderColor: DARK_PALETTE.primary},
  tabLabel: {fontSize: 14},
  body: {backgroundColor: DARK_PALETTE.background, scrollbarWidth: 'thin'},
  content: {padding: 16, gap: 16},
});

export default ControlPanel;
