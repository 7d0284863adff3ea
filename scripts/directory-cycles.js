// Used by .eslintrc.js.
const fs = require('node:fs');
const path = require('node:path');

const SKIPPED_DIRECTORY_NAMES = ['dist', 'node_modules'];
const RELATIVE_IMPORT = /(?:from |import |require\()'(\.[^']*)'/g;

const listSourceFiles = directory =>
  fs.readdirSync(directory, {withFileTypes: true}).flatMap(entry => {
    const entryPath = path.join(directory, entry.name);
    if (entry.isDirectory()) {
      return SKIPPED_DIRECTORY_NAMES.includes(entry.name) ? [] : listSourceFiles(entryPath);
    }
    return entry.name.endsWith('.js') ? [entryPath] : [];
  });

const listImportedDirectories = filePath =>
  Array.from(fs.readFileSync(filePath, 'utf8').matchAll(RELATIVE_IMPORT), ([, specifier]) => {
    const importedPath = path.resolve(path.dirname(filePath), specifier);
    const isIndexImport = fs.existsSync(path.join(importedPath, 'index.js'));
    return isIndexImport ? importedPath : path.dirname(importedPath);
  });

/** Returns the two sibling directories that contain `first` and `second`, or null if one contains the other. */
const findSiblings = (first, second) => {
  const [firstNames, secondNames] = [first, second].map(directory => directory.split(path.sep));
  const index = firstNames.findIndex((name, nameIndex) => name !== secondNames[nameIndex]);
  return index === -1 || index === secondNames.length
    ? null
    : [firstNames, secondNames].map(names => names.slice(0, index + 1).join(path.sep));
};

/** Maps each directory to the set of its siblings that it imports. */
const buildImportGraph = rootDirectories => {
  const graph = new Map();
  for (const filePath of rootDirectories.flatMap(listSourceFiles)) {
    for (const importedDirectory of listImportedDirectories(filePath)) {
      const [importer, imported] = findSiblings(path.dirname(filePath), importedDirectory) ?? [];
      if (importer) {
        graph.set(importer, new Set(graph.get(importer)).add(imported));
      }
    }
  }
  return graph;
};

const listReachableDirectories = (graph, start) => {
  // A Set also iterates over the values that are added during the loop.
  const directories = new Set([start]);
  for (const directory of directories) {
    graph.get(directory)?.forEach(imported => directories.add(imported));
  }
  return [...directories].slice(1);
};

/**
 * Returns zones for `import/no-restricted-paths`. At every depth of `rootDirectories`, a directory
 * must not import a sibling that already imports it, directly or through other siblings.
 */
const listCycleZones = rootDirectories => {
  const graph = buildImportGraph(rootDirectories);
  return [...graph.keys()].flatMap(importer =>
    listReachableDirectories(graph, importer).map(imported => ({
      target: imported,
      from: importer,
      message: `Directory cycle: ${path.basename(importer)}/ depends on ${path.basename(imported)}/.`,
    })),
  );
};

module.exports = {listCycleZones};
