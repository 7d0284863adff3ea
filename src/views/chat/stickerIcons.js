export const getStickerIcons = colors => ({
  stop: {icon: 'hand-back-right', color: colors.warning},
  comingToYou: {icon: 'run-fast', color: colors.success},
  needHelp: {icon: 'lifebuoy', color: colors.warning},
  rallyPoint: {icon: 'flag-variant', color: colors.primaryText},
  ok: {icon: 'check-bold', color: colors.success},
  wait: {icon: 'timer-sand', color: colors.info},
  danger: {icon: 'alert', color: colors.warning},
  turningBack: {icon: 'arrow-u-left-top', color: colors.info},
  arrived: {icon: 'home-variant', color: colors.success},
  unknown: {icon: 'help', color: colors.textSecondary},
});
