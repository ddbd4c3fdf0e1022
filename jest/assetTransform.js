/** A bundled file stands for its path, which the expo-asset fake reads. */
module.exports = {
  process: (_, path) => ({code: `module.exports = ${JSON.stringify(path)};`}),
};
