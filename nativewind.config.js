// Options of withNativeWind(). It resolves paths against the working directory.
module.exports = {
  input: './src/theme/global.css',
  // NativeWind's default is 14, but Tailwind's scale and the browser preview assume 16.
  inlineRem: 16,
};
