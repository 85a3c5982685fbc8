const { startSandbox } = require('./sandbox');

/** Points the app at the server that test files share. */
module.exports = async () => {
  const { url, stop } = await startSandbox();
  process.env.EXPO_PUBLIC_SERVER_URL = url;
  global.stopServer = stop;
};
