// `npm run check:phone` checks that both native projects carry every font in these folders.
module.exports = { assets: ['./src/view/assets/fonts'] };
