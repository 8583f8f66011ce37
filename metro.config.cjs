const { getDefaultConfig } = require("expo/metro-config");

// Expo has loaded .env by now.
const { API_URL = "", NODE_ENV } = process.env;

if (NODE_ENV === "production" && !/^https:\/\/[^\s/]+/.test(API_URL)) {
  throw new Error(
    "Set API_URL to your server's HTTPS address, in the environment or in .env: a phone release can't use plain HTTP.",
  );
}
if (!/^https?:\/\/[^\s/]+/.test(API_URL)) {
  throw new Error(
    "Set API_URL to an address at which the phone reaches your server, in the environment or in .env.",
  );
}

// API_URL is compiled into the bundle, so another value needs another cache.
module.exports = { ...getDefaultConfig(__dirname), cacheVersion: API_URL };
