// lib0 imports this path on phones. The published package of this name is unmaintained and needs native modules.
const { getRandomValues } = require('expo-crypto');

module.exports = { ensureSecure: () => Promise.resolve(), getRandomValues };
