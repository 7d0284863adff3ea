/** Returns the {icon, color} of a kind of place. */
export const getPlaceStyle = (colors, kind) =>
  ({
    rallyPoint: {icon: 'flag-variant', color: colors.text},
    hut: {icon: 'home', color: colors.text},
    water: {icon: 'water', color: colors.text},
    hazard: {icon: 'alert', color: colors.warning},
  })[kind];
