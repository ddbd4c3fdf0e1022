// Jest's iOS and Android presets bring no Babel preset of their own.
module.exports = {presets: ['babel-preset-expo']};
