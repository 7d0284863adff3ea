// A range list is a sorted array of inclusive [first, last] pairs that neither overlap nor touch.

export const getHighestValue = ranges => ranges.at(-1)?.[1] ?? 0;

export const includesValue = (ranges, value) =>
  ranges.some(([first, last]) => value >= first && value <= last);

export const addValue = (ranges, value) => {
  const lowerRanges = ranges.filter(([, last]) => last < value - 1);
  const higherRanges = ranges.filter(([first]) => first > value + 1);
  const touchingBounds = ranges
    .slice(lowerRanges.length, ranges.length - higherRanges.length)
    .flat();
  const mergedRange = [Math.min(value, ...touchingBounds), Math.max(value, ...touchingBounds)];
  return [...lowerRanges, mergedRange, ...higherRanges];
};

/** Returns the values from `minimum` to `maximum` that are not in `ranges`, as a range list. */
export const invertRanges = (ranges, minimum, maximum) => {
  const firstValues = [minimum, ...ranges.map(([, last]) => Math.max(minimum, last + 1))];
  const lastValues = [...ranges.map(([first]) => Math.min(maximum, first - 1)), maximum];
  return firstValues
    .map((first, index) => [first, lastValues[index]])
    .filter(([first, last]) => first <= last);
};

export const removeValue = (ranges, value) =>
  ranges.flatMap(([first, last]) => invertRanges([[value, value]], first, last));
