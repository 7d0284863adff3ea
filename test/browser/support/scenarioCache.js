/** Keeps each scenario as the preview first stores it, so that a worker builds it only once. */
export const createScenarioCache = () => {
  const originsByScenario = new Map();

  // The preview adds the time since `savedAt` to its clock.
  const renewItem = ({name, value}) => ({
    name,
    value: JSON.stringify({...JSON.parse(value), savedAt: Date.now()}),
  });

  /** Returns the `storageState` of a new browser context. */
  const getStorageState = scenario => ({
    cookies: [],
    origins: (originsByScenario.get(scenario) ?? []).map(({origin, localStorage: items}) => ({
      origin,
      localStorage: items.map(renewItem),
    })),
  });

  const saveScenario = async (scenario, context) => {
    if (!originsByScenario.has(scenario)) {
      originsByScenario.set(scenario, (await context.storageState()).origins);
    }
  };

  return {getStorageState, saveScenario};
};
