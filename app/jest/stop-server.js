module.exports = () => global.stopServer();
