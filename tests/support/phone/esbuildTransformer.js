const { transformSync } = require('esbuild');

/** A Jest transformer that converts a package's ES modules to CommonJS, much faster than Babel. */
module.exports = {
  process(sourceText, sourcePath) {
    const loader = /\.tsx?$/.test(sourcePath) ? sourcePath.split('.').at(-1) : 'jsx';
    return transformSync(sourceText, { format: 'cjs', jsx: 'automatic', loader });
  },
};
