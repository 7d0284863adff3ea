import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {DARK_PALETTE} from '../../src/assets/palette';
import {TOUCH_TARGET_SIZE} from '../../src/assets/theme';
import IconButton from '../../src/components/IconButton';
import Section from '../../src/components/Section';
import {getOwnCallsign} from './labels';
import Chip from './Chip';
import ChipGroup from './ChipGroup';
import Note from './Note';
import SwitchRow from './SwitchRow';
import {useMemberStatus} from './useMemberStatus';
import {usePanelAction} from './usePanelAction';

const MESSAGES = [
  {label: 'Photo', icon: 'image-outline', send: (member, options) => member.sendPhoto(options)},
  {label: 'Voice note', icon: 'microphone', send: (member, options) => member.sendVoice(options)},
  {
    label: 'Sticker',
    icon: 'sticker-outline',
    send: (member, options) => member.sendSticker('stop', options),
  },
  {
    label: 'Morse',
    icon: 'dots-horizontal',
    send: (member, options) => member.sendMorse('OK', options),
  },
  {label: 'Position', icon: 'map-marker', send: (member, options) => member.sharePosition(options)},
  {label: 'Roll call', icon: 'hand-wave', send: member => member.sendContent({type: 'rollCall'})},
  {label: 'Got it', icon: 'thumb-up', send: member => member.answerNewest('text', 'gotIt')},
];

const MemberActions = ({member, phone}) => {
  const status = useMemberStatus(member);
  const {runAction, failureNote} = usePanelAction();
  const [text, setText] = useState('');
  const [isDirect, setDirect] = useState(false);
  const title = `Send as ${member.callsign}`;

  if (!status?.pack) {
    return (
      status && (
        <Section title={title} isPadded>
          <Note>{member.callsign} is not in a pack.</Note>
        </Section>
      )
    );
  }

  const phonePack = phone.getPack();
  const peerCallsign = phonePack?.id === status.pack.id ? getOwnCallsign(phonePack) : undefined;
  const options = {to: isDirect ? peerCallsign : undefined};
  const hasText = text.trim() !== '';
  const sendText = () =>
    hasText && runAction(() => member.sendText(text, options).then(() => setText('')));

  return (
    <Section title={title} isPadded>
      <View style={styles.composer}>
        <TextInput
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={DARK_PALETTE.textSecondary}
          value={text}
          style={styles.input}
          onChangeText={setText}
          onSubmitEditing={sendText}
        />
        <IconButton
          icon="send"
          label="Send"
          color={DARK_PALETTE.onPrimary}
          backgroundColor={DARK_PALETTE.primary}
          disabled={!hasText}
          onPress={sendText}
        />
      </View>
      <ChipGroup>
        {MESSAGES.map(({label, icon, send}) => (
          <Chip
            key={label}
            label={label}
            icon={icon}
            onPress={() => runAction(() => send(member, options))}
          />
        ))}
        <Chip
          label={status.hasOwnSos ? 'End SOS' : 'Raise SOS'}
          icon="alarm-light-outline"
          color={DARK_PALETTE.sosText}
          onPress={() => runAction(status.hasOwnSos ? member.endSos : member.startSos)}
        />
      </ChipGroup>
      {peerCallsign && (
        <SwitchRow label={`Only to ${peerCallsign}`} value={isDirect} onChange={setDirect} />
      )}
      {failureNote}
    </Section>
  );
};

const styles = StyleSheet.create({
  composer: {flexDirection: 'row', gap: 8},
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 16,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    backgroundColor: DARK_PALETTE.surfaceVariant,
    color: DARK_PALETTE.text,
    fontSize: 16,
  },
});

export default MemberActions;
