// Expo's preset extends React Native's, and adds the worklets plug-in that Reanimated needs.
module.exports = { presets: ['babel-preset-expo'] };
