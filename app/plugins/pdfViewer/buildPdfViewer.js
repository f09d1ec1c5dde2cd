const { build } = require('esbuild');

/** Writes `index.html` and `viewer.js`, a classic script, since a file URL cannot load modules. */
async function buildPdfViewer(outputDirectory) {
  await build({
    entryPoints: [require.resolve('./index.html'), require.resolve('./viewer.js')],
    outdir: outputDirectory,
    loader: { '.html': 'copy' },
    bundle: true,
    minify: true,
    format: 'iife',
    target: 'chrome100',
    logLevel: 'error',
  });
}

module.exports = { buildPdfViewer };
