/** `timeStyle` is 'short' for 09:41 or 'medium' for 09:41:07. */
export const formatClockTime = (time, timeStyle = 'short') =>
  new Date(time).toLocaleTimeString('en-GB', {timeStyle});

export const getOwnCallsign = pack =>
  pack?.members.find(member => member.nodeId === pack.ownNodeId)?.callsign;

export const getPhoneLabel = phone =>
  [phone.name, getOwnCallsign(phone.getPack())].filter(Boolean).join(' · ');
