const path = require('node:path');

const PLATFORMS = ['android', 'ios'];
const UNSHIPPED_DIRECTORIES = ['bench', 'dev', 'scripts', 'server', 'test'];

/** `dependencies` is that field of the output of `react-native config`. */
const findPartlyLinkedLibraries = dependencies =>
  Object.values(dependencies)
    .filter(({ platforms }) => PLATFORMS.some(platform => !platforms[platform]))
    .map(({ name }) => name);

/** `sources` is that field of a bundle's source map. */
const findUnshippedSources = (sources, projectRoot) =>
  sources
    .map(source =>
      path.relative(projectRoot, path.resolve(projectRoot, source)),
    )
    .filter(file => UNSHIPPED_DIRECTORIES.includes(file.split(path.sep)[0]));

module.exports = { findPartlyLinkedLibraries, findUnshippedSources, PLATFORMS };
