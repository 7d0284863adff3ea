// Rows run north from the South Pole. Each lists "columnIndex:rulesIndex" wherever the rules change.
import grid from './localRulesGrid.json';

/**
 * @typedef {object} LocalRules
 * @property {boolean} isBandProhibited The radio's frequency is known not to be licence-free.
 * @property {string} emergencyNumber
 */

/** What applies where the country is unknown: no band notice, and 112. */
export const DEFAULT_LOCAL_RULES = grid.ruleSets[0];

/**
 * Near a border, a rule on which the countries differ has its default value.
 *
 * @returns {LocalRules}
 */
export const getLocalRules = ({latitude, longitude}) => {
  const rowIndex = Math.floor((latitude + 90) * grid.cellsPerDegree);
  const columnIndex = Math.floor((longitude + 180) * grid.cellsPerDegree);
  const runs = grid.rows[rowIndex].split(' ').map(run => run.split(':').map(Number));
  const [, rulesIndex] = runs.findLast(([startIndex]) => startIndex <= columnIndex);
  return grid.ruleSets[rulesIndex];
};
