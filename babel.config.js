export default function config(api) {
  api.cache.using(() => process.env.API_URL);
  return {
    presets: ["babel-preset-expo"],
    plugins: [["module:react-native-dotenv", { allowlist: ["API_URL"], quiet: true }]],
  };
}
