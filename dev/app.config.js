const { expo } = require('../app.json');

// Expo resolves the paths of assets and plugins against this folder.
const shared = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

// Expo Go keeps a store for each slug, so the sample school stays out of the real app's records.
module.exports = { ...shared, slug: `${expo.slug}-dev` };
