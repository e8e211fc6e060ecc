const path = require("node:path");

const palette = require("./lib/theme/palette.json");

function mapColors(colors, mapEntry) {
  return Object.fromEntries(Object.entries(colors).map(mapEntry));
}

function declareVariables(colors) {
  return { ":root": mapColors(colors, ([name, value]) => [`--${name}`, value]) };
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ["app", "components"].map((name) => path.join(__dirname, name, "**/*.{ts,tsx}")),
  // The theme follows the media query below. NativeWind's "media" mode throws in a dev web build.
  darkMode: "class",
  presets: [require("nativewind/preset")],
  theme: {
    extend: {
      colors: mapColors(palette.light, ([name]) => [name, `var(--${name})`]),
      // Android selects a weight of a bundled font by family name only.
      fontFamily: {
        inter: "Inter-Regular",
        "inter-medium": "Inter-Medium",
        "inter-semibold": "Inter-SemiBold",
        "inter-bold": "Inter-Bold",
      },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ...declareVariables(palette.light),
        "@media (prefers-color-scheme: dark)": declareVariables(palette.dark),
      }),
  ],
};
