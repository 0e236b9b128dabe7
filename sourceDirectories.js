const { paths } = require('./tsconfig.json').compilerOptions;

/** Top-level directories that are imported by root-relative path, as in `components/Button`. */
module.exports = Object.keys(paths)
  .filter(pattern => pattern.endsWith('/*'))
  .map(pattern => pattern.slice(0, -'/*'.length));
