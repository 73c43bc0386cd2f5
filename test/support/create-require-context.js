const { readdirSync } = require('node:fs');
const path = require('node:path');

/** Implements `require.context(directory, recursive, pattern)` for a module in `callerDirectory`. */
module.exports = function createRequireContext(callerDirectory, directory, recursive, pattern) {
  const contextDirectory = path.resolve(callerDirectory, directory);
  const keys = readdirSync(contextDirectory, { recursive })
    .map((filePath) => `./${filePath.replaceAll(path.sep, '/')}`)
    .filter((key) => pattern.test(key))
    .sort();
  return Object.assign((key) => require(path.join(contextDirectory, key)), { keys: () => keys });
};
