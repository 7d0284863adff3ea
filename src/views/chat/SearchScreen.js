import {FlashList} from '@shopify/flash-list';
import isEmpty from 'lodash/isEmpty';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Text} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';

import {createStyleHook} from '../../assets/theme';
import Header from '../../components/Header';
import KeyboardAvoidingArea from '../../components/KeyboardAvoidingArea';
import ScrollArea from '../../components/ScrollArea';
import SearchField from '../../components/SearchField';
import {useServices} from '../../components/ServicesContext';
import StatusMessage from '../../components/StatusMessage';
import {useCommand} from '../../components/useCommand';
import {useMemberLabel} from '../../components/useMemberLabel';
import {openThreadScreen} from '../../navigation/routes';
import {MAX_TEXT_BYTES} from '../../protocol/limits';
import {foldText, getSearchTerms} from '../../protocol/searchText';
import {PACK_THREAD_ID} from '../../protocol/threads';
import {jumpToMessage} from '../../redux/messages';
import {selectActivePack, selectActivePackId} from '../../redux/packs';
import {searchMessages, setSearchQuery} from '../../redux/threads';
import LoadFailure from './LoadFailure';
import MessageRow from './MessageRow';
import {useContentSummary} from './useContentSummary';

const RESULTS_PER_PAGE = 50;
const TYPING_PAUSE_MS = 150;

/** `result` is {query, messages} or {query, error} of the latest finished search, or null. */
const useSearch = ({packId, query, limit}) => {
  const {clock} = useServices();
  const {runCommand} = useCommand();
  const [result, setResult] = useState(null);
  const isBlank = getSearchTerms(query).length === 0;

  const runSearch = useCallback(
    () =>
      runCommand(searchMessages({packId, query, limit}), {
        onSuccess: messages => setResult({query, messages}),
        onError: error => setResult({query, error}),
      }),
    [limit, packId, query, runCommand],
  );

  useEffect(() => {
    if (isBlank) {
      setResult(null);
      return undefined;
    }
    const timerId = clock.setTimeout(runSearch, TYPING_PAUSE_MS);
    return () => clock.clearTimeout(timerId);
  }, [clock, isBlank, runSearch]);

  return {result: isBlank ? null : result, runSearch};
};

const ResultRow = ({message, terms, onPress}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const sender = useMemberLabel(message.packId, message.senderNodeId);
  const peer = useMemberLabel(message.packId, message.threadId);
  const summary = useContentSummary(message.content);

  const getTitle = () => {
    if (message.threadId === PACK_THREAD_ID) {
      return message.isOwn ? t('common.you') : sender.callsign;
    }
    return t(message.isOwn ? 'search.directByYou' : 'search.directToYou', {
      callsign: peer.callsign,
    });
  };

  const renderWord = (word, index) =>
    terms.some(term => foldText(word).includes(term)) ? (
      <Text key={index} style={styles.match}>
        {word}
      </Text>
    ) : (
      word
    );

  return (
    <MessageRow
      message={message}
      nodeId={message.senderNodeId}
      title={getTitle()}
      onPress={onPress}>
      {summary.split(/(\s+)/).map(renderWord)}
    </MessageRow>
  );
};

/** The states without a row: before the first result, after a failure, and without a match. */
const SearchStatus = ({result, packName, onRetry}) => {
  const {t} = useTranslation();
  if (!result) {
    const title = t('search.packTitle', {pack: packName});
    return <StatusMessage illustration="search" title={title} message={t('search.hint')} />;
  }
  if (result.error) {
    return <LoadFailure error={result.error} onRetry={onRetry} />;
  }
  return (
    <StatusMessage
      illustration="search"
      title={t('search.noneTitle')}
      message={t('search.noneMessage')}
    />
  );
};

const SearchScreen = ({navigation}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {bottom} = useSafeAreaInsets();
  const packId = useSelector(selectActivePackId);
  const packName = useSelector(state => selectActivePack(state)?.name);
  const query = useSelector(state => state.threads.searchQueries[packId] ?? '');
  const [limit, setLimit] = useState(RESULTS_PER_PAGE);
  const {result, runSearch} = useSearch({packId, query, limit});

  const changeQuery = text => {
    dispatch(setSearchQuery({packId, query: text}));
    setLimit(RESULTS_PER_PAGE);
  };

  const showMessage = message => {
    Keyboard.dismiss();
    dispatch(jumpToMessage(message));
    openThreadScreen(navigation, message.threadId);
  };

  const loadMoreResults = () => {
    if (result.messages.length === limit) {
      setLimit(limit + RESULTS_PER_PAGE);
    }
  };

  const renderItem = ({item: message}) => (
    <ResultRow
      message={message}
      terms={getSearchTerms(result.query)}
      onPress={() => showMessage(message)}
    />
  );

  return (
    <KeyboardAvoidingArea bottomInset={0} style={styles.screen}>
      <Header title={t('search.title')} />
      <SearchField
        autoFocus
        selectTextOnFocus
        label={t('search.input')}
        value={query}
        maxLength={MAX_TEXT_BYTES}
        onChangeText={changeQuery}
      />
      {isEmpty(result?.messages) ? (
        <ScrollArea contentContainerStyle={[styles.status, {paddingBottom: bottom + 16}]}>
          <SearchStatus result={result} packName={packName} onRetry={runSearch} />
        </ScrollArea>
      ) : (
        <FlashList
          key={result.query}
          data={result.messages}
          keyExtractor={message => String(message.localId)}
          renderItem={renderItem}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{paddingBottom: bottom}}
          onEndReached={loadMoreResults}
        />
      )}
    </KeyboardAvoidingArea>
  );
};

const useStyles = createStyleHook(colors => ({
  screen: {flex: 1},
  status: {flexGrow: 1, padding: 16},
  match: {fontWeight: '700', color: colors.primaryText},
}));

export default SearchScreen;
