import {hex} from '@scure/base';
import invert from 'lodash/invert';
import {StyleSheet, View} from 'react-native';

import {DARK_PALETTE} from '../../src/assets/palette';
import AppText from '../../src/components/AppText';
import Badge from '../../src/components/Badge';
import Section from '../../src/components/Section';
import {MessageKind} from '../../src/protocol/messageKinds';
import {formatClockTime} from './labels';
import Note from './Note';

const MAX_ROW_COUNT = 40;
// The last byte of the frame's header, which is not encrypted.
const KIND_BYTE_INDEX = 17;
const KIND_NAMES = invert(MessageKind);
const KIND_COLORS = {
  ACK: DARK_PALETTE.textSecondary,
  BUZZER: DARK_PALETTE.sosText,
  SOS: DARK_PALETTE.sosText,
  SOS_ACK: DARK_PALETTE.sosText,
};

const getSenderName = ({phones, members, mesh}, radioId) =>
  phones.find(phone => phone.getRadio().id === radioId)?.name ??
  members.find(member => member.radio.id === radioId)?.callsign ??
  mesh.getRadio(radioId).getState().name;

const RadioLog = ({preview}) => (
  <Section title="Sniffed radio log" isPadded>
    <Note>
      {preview.radioLog.length > 0
        ? 'What anyone with a receiver sees. The content is encrypted.'
        : 'Nothing has been sent since the page loaded. Send a message to see its packets.'}
    </Note>
    <View role="list" style={styles.rows}>
      {preview.radioLog
        .slice(0, MAX_ROW_COUNT)
        .map(({time, radioId, frame, airtimeMs, isRelay, isTrigger}) => {
          const kindName = isTrigger ? 'BUZZER' : KIND_NAMES[frame[KIND_BYTE_INDEX]];
          return (
            <View key={`${time}/${radioId}`} role="listitem" style={styles.row}>
              <View style={styles.summary}>
                <Note>{formatClockTime(time, 'medium')}</Note>
                <AppText variant="captionBold" numberOfLines={1} style={styles.sender}>
                  {getSenderName(preview, radioId)}
                  {isRelay && <Note style={styles.relay}> relays</Note>}
                </AppText>
                <Badge label={kindName} color={KIND_COLORS[kindName] ?? DARK_PALETTE.primaryText} />
              </View>
              <View style={styles.summary}>
                <Note variant="small" numberOfLines={1} style={styles.bytes}>
                  {hex.encode(frame.subarray(KIND_BYTE_INDEX + 1))}
                </Note>
                <Note variant="small">
                  {frame.length} B · {Math.round(airtimeMs)} ms
                </Note>
              </View>
            </View>
          );
        })}
    </View>
  </Section>
);

const styles = StyleSheet.create({
  rows: {gap: 12},
  row: {gap: 2},
  summary: {flexDirection: 'row', alignItems: 'center', gap: 8},
  sender: {flex: 1},
  relay: {fontWeight: '400'},
  bytes: {flex: 1, fontFamily: 'monospace'},
});

export default RadioLog;
