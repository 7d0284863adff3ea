import {useState} from 'react';

import Button from '../../src/components/Button';
import Section from '../../src/components/Section';
import {MAX_MEMBER_COUNT} from '../../src/protocol/limits';
import Choice from './Choice';
import MemberActions from './MemberActions';
import Note from './Note';
import PositionControls from './PositionControls';
import RadioControls from './RadioControls';
import SwitchRow from './SwitchRow';
import {usePanelAction} from './usePanelAction';

/** Returns why the pack takes no new member, or null if it does. */
const getRefusalText = (phone, pack) => {
  if (!pack) {
    return `Create or join a pack on ${phone.name} first.`;
  }
  if (pack.isLegacy) {
    return 'A legacy pack takes no new members.';
  }
  return pack.memberCount >= MAX_MEMBER_COUNT ? 'The pack is full.' : null;
};

const MembersTab = ({preview, phone}) => {
  const {members, automaticReplies} = preview;
  const [selectedMember, selectMember] = useState(null);
  const {runAction, isRunning, failureNote} = usePanelAction();
  const member = selectedMember ?? members[0];
  const refusalText = getRefusalText(phone, phone.getPack());

  const setRepliesEnabled = isEnabled => {
    automaticReplies.setEnabled(isEnabled);
    preview.reportChange();
  };

  return (
    <>
      <Section title="Simulated members" isPadded>
        <Note>They run the app’s messaging code without a screen.</Note>
        {member && (
          <Choice
            label="Member"
            options={members.map(item => [item, item.callsign])}
            value={member}
            onChange={selectMember}
          />
        )}
        <Button
          label="Add a simulated member"
          icon="account-plus"
          variant={member ? 'secondary' : 'primary'}
          isLoading={isRunning}
          disabled={refusalText !== null}
          onPress={() => runAction(() => preview.addMember(phone).then(selectMember))}
        />
        {refusalText && <Note>{refusalText}</Note>}
        {failureNote}
        <SwitchRow
          label="Reply and confirm an SOS"
          value={automaticReplies.isEnabled()}
          onChange={setRepliesEnabled}
        />
      </Section>
      {member && (
        <>
          <MemberActions key={member.callsign} member={member} phone={phone} />
          <Section title={`${member.callsign}’s radio and position`} isPadded>
            <RadioControls radio={member.radio} />
            <PositionControls device={member.device} />
          </Section>
        </>
      )}
    </>
  );
};

export default MembersTab;
