import {useEffect, useState} from 'react';

/** Returns {pack, hasOwnSos} of a simulated member, or null while it loads. */
export const useMemberStatus = ({messaging, getPack}) => {
  const [status, setStatus] = useState(null);

  useEffect(() => {
    const loadStatus = async () => {
      const sosEvents = await messaging.listSosEvents();
      setStatus({pack: await getPack(), hasOwnSos: sosEvents.some(sos => sos.isOwn)});
    };
    loadStatus();
    const unsubscribers = ['packChanged', 'sosChanged'].map(name => messaging.on(name, loadStatus));
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [getPack, messaging]);

  return status;
};
