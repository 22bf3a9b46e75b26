const { transformSync } = require('esbuild');

const ES_MODULE = /^\s*(import|export)\b/m;

/** Jest runs CommonJS, so TypeScript and ES-module packages go through esbuild. */
module.exports = {
  process(source, file) {
    const isTypeScript = file.endsWith('.ts');
    if (!isTypeScript && !ES_MODULE.test(source)) return { code: source };
    return transformSync(source, {
      loader: isTypeScript ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcemap: true,
      sourcefile: file,
    });
  },
};
