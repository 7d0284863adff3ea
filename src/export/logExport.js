import partition from 'lodash/partition';

import {summarizeContent} from '../locales/contentSummary';
import {formatGap, getSystemEvent} from '../locales/systemEvents';
import {formatDecimalDegrees} from '../maps/geometry/geodesy';
import {MAX_SOS_PEOPLE_COUNT} from '../protocol/sosBody';
import {PACK_THREAD_ID} from '../protocol/threads';
import {createLogTimes} from './logTimes';

// Only the first line of an entry starts in the first column, so no text can pose as an entry.
const TEXT_INDENT = '          | ';
const DETAIL_INDENT = '          ';
const UNKNOWN_TIME = '??:??:??';
const ANSWER_KEYS = {gotIt: 'gotIt.action', ok: 'stickers.ok', needHelp: 'stickers.needHelp'};
const LINE_BREAKS = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;
const CONTROL_CHARACTERS = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

const indentText = text =>
  text
    .split(LINE_BREAKS)
    .map(line => line.replace(CONTROL_CHARACTERS, ' '))
    .join(`\n${TEXT_INDENT}`);

const listHeadingLines = title => ['', title, '='.repeat(title.length)];

/** Returns the functions that turn the records of a PackView into lines. */
const createLogFormatter = (pack, {t, language}, formatTime) => {
  const getName = nodeId =>
    pack.members.find(member => member.nodeId === nodeId)?.callsign ?? t('common.unknownMember');

  const formatPoint = (point, referenceTime) =>
    [
      formatDecimalDegrees(point),
      Number.isFinite(point.altitudeM) && t('units.meters', {value: point.altitudeM}),
      point.accuracyM && `±${t('units.meters', {value: point.accuracyM})}`,
      point.fixedAt && formatTime(point.fixedAt, referenceTime),
    ]
      .filter(Boolean)
      .join(' · ');

  /** Takes texts by label, and leaves out the empty ones. */
  const listDetailLines = details =>
    Object.entries(details)
      .filter(([, text]) => text)
      .map(([label, text]) => `${DETAIL_INDENT}${t(`tripExport.log.labels.${label}`)}: ${text}`);

  const listMemberLines = ({callsign, role, lastHeardAt, fix}) => [
    role === 'commander' ? `- ${callsign} (${t('roles.commander')})` : `- ${callsign}`,
    ...listDetailLines({
      lastHeard: lastHeardAt && formatTime(lastHeardAt),
      position: fix && formatPoint(fix),
    }),
  ];

  const formatSystemLine = message => {
    if (message.content.type === 'gap') {
      return formatGap(t, message.content, getName(message.senderNodeId));
    }
    const {eventName, targetNodeId} = getSystemEvent(message);
    return t(`chat.system.${eventName}.others`, {
      actor: getName(message.senderNodeId),
      target: getName(targetNodeId),
    });
  };

  const formatNamesWithTimes = (records, timeKey, referenceTime) =>
    records
      .map(record => `${getName(record.nodeId)} ${formatTime(record[timeKey], referenceTime)}`)
      .join(', ');

  const getSosDetails = (sos, referenceTime) => ({
    started: formatTime(sos.startedAt, referenceTime),
    cause: sos.cause && t(`sos.details.causes.${sos.cause}`),
    people:
      sos.peopleCount && `${sos.peopleCount}${sos.peopleCount === MAX_SOS_PEOPLE_COUNT ? '+' : ''}`,
    attempts: sos.attemptCount,
    confirmers: formatNamesWithTimes(
      sos.confirmations.filter(({packId}) => packId === pack.id),
      'confirmedAt',
      referenceTime,
    ),
  });

  const listMessageLines = (message, deliveries) => {
    const {content, sentAt, status} = message;
    const {sos} = content;
    const point = sos?.fix ?? content.fix ?? ('latitude' in content && content);
    const text = message.isSystemLine
      ? formatSystemLine(message)
      : `${getName(message.senderNodeId)}: ${summarizeContent({t, language}, content)}`;
    const isUnsent = ['queued', 'failed'].includes(status);
    const formatAnswer = ({nodeId, answer, answeredAt}) =>
      `${getName(nodeId)} (${t(ANSWER_KEYS[answer])}) ${formatTime(answeredAt, sentAt)}`;
    const [receipts, missingReceipts] = partition(deliveries, 'deliveredAt');
    return [
      `${message.isTimeUnknown ? UNKNOWN_TIME : formatTime(sentAt, sentAt)}  ${indentText(text)}`,
      ...(content.places ?? []).map(place => `${TEXT_INDENT}${place.name}: ${formatPoint(place)}`),
      ...listDetailLines({
        position: point && formatPoint(point, sentAt),
        ...(sos && getSosDetails(sos, sentAt)),
        arrived: message.isLate && formatTime(message.storedAt, sentAt),
        receipts: formatNamesWithTimes(receipts, 'deliveredAt', sentAt),
        answers: message.answers
          .filter(({answer}) => answer in ANSWER_KEYS)
          .map(formatAnswer)
          .join(', '),
        noReceipts: missingReceipts.map(({nodeId}) => getName(nodeId)).join(', '),
      }),
      ...(isUnsent ? [DETAIL_INDENT + t('tripExport.log.notSent')] : []),
    ];
  };

  return {getName, listMemberLines, listMessageLines};
};

/** Resolves with every MessageView of `thread`, oldest first. */
const listThreadMessages = async (thread, {messaging, yieldToEventLoop}) => {
  const pages = [];
  let page = {messages: [], hasOlder: true};
  while (page.hasOlder) {
    page = await messaging.listMessages({...thread, cursor: page.messages[0]});
    pages.push(page.messages);
    await yieldToEventLoop();
  }
  return pages.reverse().flat();
};

/** Resolves with the member's newest position that did not come in a direct message, if any. */
const findSharedFix = async (messaging, packId, {nodeId, fix}) => {
  const point = (await messaging.listTrackPoints({packId, nodeId, includesDirect: false})).at(-1);
  // A track point has no accuracy.
  return point && point.fixedAt === fix?.fixedAt ? fix : point;
};

/** Resolves with a plain text of the members and the messages of a PackView, in the app's language. */
export const exportLog = async (
  pack,
  {messaging, i18n, now, timeZone, includesDirect, yieldToEventLoop},
) => {
  const {formatDay, formatTime} = createLogTimes(timeZone);
  const {t} = i18n;
  const {getName, listMemberLines, listMessageLines} = createLogFormatter(pack, i18n, formatTime);
  const directThreads = pack.members.map(({nodeId, callsign}) => ({
    threadId: nodeId,
    title: t('tripExport.log.directMessages', {callsign}),
  }));
  const threads = [
    {threadId: PACK_THREAD_ID, title: t('tripExport.log.messages')},
    ...(includesDirect ? directThreads : []),
  ];
  const lines = [
    `${t('tripExport.files.txt.title')}: ${pack.name}`,
    t('tripExport.log.origin', {callsign: getName(pack.ownNodeId), time: formatTime(now)}),
    ...listHeadingLines(t('tripExport.log.members')),
  ];

  for (const member of pack.members) {
    const fix = includesDirect ? member.fix : await findSharedFix(messaging, pack.id, member);
    lines.push(...listMemberLines({...member, fix}));
    await yieldToEventLoop();
  }

  for (const {threadId, title} of threads) {
    const messages = await listThreadMessages(
      {packId: pack.id, threadId},
      {messaging, yieldToEventLoop},
    );
    lines.push(...(messages.length > 0 ? listHeadingLines(title) : []));
    let previousDay = null;
    for (const message of messages) {
      const day = formatDay(message.sentAt);
      const deliveries = message.meter ? await messaging.listDeliveries(message.localId) : [];
      lines.push(
        ...(day === previousDay ? [] : ['', day]),
        ...listMessageLines(message, deliveries),
      );
      previousDay = day;
      await yieldToEventLoop();
    }
  }
  return `${lines.join('\n')}\n`;
};
