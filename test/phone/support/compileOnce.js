// babel-jest, but a file is compiled once for both presets. Compiling is half of a first run's time.
const { createTransformer } = require('babel-jest');

// Outside a release build, this is the only name that Expo's Babel preset compiles differently for iOS and Android.
const PER_PLATFORM = 'EXPO_OS';
const compiled = new Map();

exports.createTransformer = (options) => {
  const babel = createTransformer(options);
  return {
    ...babel,
    process(source, file, settings) {
      if (source.includes(PER_PLATFORM) || compiled.get(file)?.source !== source)
        compiled.set(file, { source, output: babel.process(source, file, settings) });
      return compiled.get(file).output;
    },
  };
};
