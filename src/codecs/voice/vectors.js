export const computeDotProduct = (first, second) => {
  const {length} = first;
  let sum = 0;
  for (let index = 0; index < length; index++) {
    sum += first[index] * second[index];
  }
  return sum;
};

/** Reads `values` at a fractional index, linearly. Outside the array it returns the nearest end. */
export const interpolateAt = (values, position) => {
  const lastIndex = values.length - 1;
  if (position <= 0 || position >= lastIndex) {
    return values[position <= 0 ? 0 : lastIndex];
  }
  // On Hermes, `| 0` is much faster than a call of Math.floor.
  const index = position | 0;
  return values[index] + (position - index) * (values[index + 1] - values[index]);
};
