import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';

import {createStyleHook, radius, useTheme} from '../assets/theme';
import {hideNotice} from '../redux/app';
import AppText from './AppText';
import Icon from './Icon';
import {useServices} from './ServicesContext';
import Touchable from './Touchable';
import {useAnnouncement} from './useAnnouncement';

const MIN_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 70;
// Below the header, where it covers neither the SOS button nor the keyboard's input.
const TOP_OFFSET = 72;

/** Shows the store's notice until it has been read or is tapped. */
const NoticeBar = () => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {clock} = useServices();
  const {top} = useSafeAreaInsets();
  const notice = useSelector(state => state.app.notice);
  const text = notice && t(notice.key, notice.values);
  useAnnouncement(text);

  useEffect(() => {
    if (!notice) {
      return undefined;
    }
    const durationMs = MIN_DURATION_MS + text.length * DURATION_PER_CHARACTER_MS;
    const timerId = clock.setTimeout(() => dispatch(hideNotice()), durationMs);
    return () => clock.clearTimeout(timerId);
  }, [clock, dispatch, notice, text]);

  return (
    notice && (
      <Touchable
        role="alert"
        style={[styles.bar, {top: top + TOP_OFFSET}]}
        onPress={() => dispatch(hideNotice())}>
        <AppText color={colors.background} maxFontSizeMultiplier={1.4} style={styles.text}>
          {text}
        </AppText>
        <Icon name="close" size={20} color={colors.background} />
      </Touchable>
    )
  );
};

const useStyles = createStyleHook(colors => ({
  bar: {
    position: 'absolute',
    left: 12,
    right: 12,
    padding: 14,
    borderRadius: radius.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    backgroundColor: colors.text,
    boxShadow: `0 6px 24px ${colors.shadow}`,
  },
  text: {flex: 1},
}));

export default NoticeBar;
