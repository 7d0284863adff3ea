import {palette} from '../../assets/palette';

export const STICKER_ICONS = {
  stop: {icon: 'hand-back-right', color: palette.warning},
  comingToYou: {icon: 'run-fast', color: palette.success},
  needHelp: {icon: 'lifebuoy', color: palette.primaryText},
  rallyPoint: {icon: 'flag-variant', color: palette.warning},
  ok: {icon: 'check-bold', color: palette.success},
  wait: {icon: 'timer-sand', color: palette.info},
  danger: {icon: 'alert', color: palette.primaryText},
  turningBack: {icon: 'arrow-u-left-top', color: palette.info},
  arrived: {icon: 'home-variant', color: palette.success},
  unknown: {icon: 'help', color: palette.textSecondary},
};
