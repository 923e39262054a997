const { transformSync } = require('esbuild');

/** Compiles a module for Jest several times faster than Babel. It does not hoist jest.mock. */
module.exports = {
  process(source, sourcefile) {
    const loader = sourcefile.endsWith('.ts') ? 'ts' : 'js';

    return transformSync(source, { sourcefile, loader, format: 'cjs', target: 'node20', sourcemap: true });
  },
};
