// Each function resolves with a description of every violation that it finds.

const listOpenSosByPhone = phones =>
  Promise.all(
    phones.map(async phone => ({phone, sosEvents: await phone.messaging.listSosEvents()})),
  );

/** In the simulation, only a confirmation stops an alarm. */
export const findMissingAlarms = async phones => {
  const states = await listOpenSosByPhone(phones);
  const ownSosEvents = states.flatMap(({sosEvents}) => sosEvents.filter(sos => sos.isOwn));
  const hasAlarmed = sos => sos.isOwn || sos.isAlarming || sos.ownConfirmationStatus !== null;
  return ownSosEvents.flatMap(({sosId}) =>
    states
      .filter(({sosEvents}) => !sosEvents.some(sos => sos.sosId === sosId && hasAlarmed(sos)))
      .map(({phone}) => `the open SOS ${sosId} has not alarmed ${phone.callsign}`),
  );
};

/** Call it once every sender has ended their SOS. */
export const findUnendedSos = async phones =>
  (await listOpenSosByPhone(phones)).flatMap(({phone, sosEvents}) =>
    sosEvents.map(({sosId}) => `the ended SOS ${sosId} is open for ${phone.callsign}`),
  );
