// pdf.js keeps a fallback `import(workerSrc)` that the app never reaches and that the Hermes compiler rejects.
const removePdfWorkerImport = ({ template }) => ({
  visitor: {
    Import(path, { filename }) {
      if (!/node_modules[\\/]pdfjs-dist/.test(filename ?? '')) return;
      path.parentPath.replaceWith(template.expression.ast`Promise.reject(new Error('import() is not available'))`);
    },
  },
});

module.exports = (api) => {
  api.cache(true);
  return { presets: ['babel-preset-expo'], plugins: [removePdfWorkerImport] };
};
