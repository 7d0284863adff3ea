/**
 * Returns `runTransaction(callback)`. The callback's transaction also has `now`, and
 * `emit(eventName, value)`, whose events fire only once the transaction is committed.
 */
export const createTransactionRunner =
  ({connection, clock, events}) =>
  callback =>
    connection.runTransaction(transaction =>
      callback({
        ...transaction,
        now: clock.getTime(),
        emit: (eventName, value) => transaction.afterCommit(() => events.emit(eventName, value)),
      }),
    );
