const path = require('node:path');

const PRESENTATION_DIRECTORY = path.join(__dirname, 'src', 'presentation');

function isPresentationSource(fileName = '') {
  return fileName.startsWith(PRESENTATION_DIRECTORY) && !fileName.includes('__tests__');
}

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Metro enables React Compiler from app.config.ts. Jest does not, and must run the same code.
  overrides: api.env('test')
    ? [{ test: isPresentationSource, plugins: ['babel-plugin-react-compiler'] }]
    : [],
});
