/** Returns `sentence`, followed by one that counts the waiting messages if there are any. */
export const appendWaitingCount = (sentence, waitingCount, t) =>
  waitingCount > 0 ? `${sentence} ${t('radio.banner.waiting', {count: waitingCount})}` : sentence;
