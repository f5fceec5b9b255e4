// The released app's configuration, with its relative paths resolved from dev/.
const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp: releaseConfig } = getConfig(path.join(__dirname, '..'), { isPublicConfig: true });

module.exports = JSON.parse(JSON.stringify(releaseConfig), (key, value) =>
  typeof value === 'string' && value.startsWith('./') ? `.${value}` : value,
);
