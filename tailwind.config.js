const path = require("node:path");
const { borderRadius, spacing } = require("tailwindcss/defaultTheme");

const palette = require("./lib/theme/palette.json");

function mapEntries(record, mapEntry) {
  return Object.fromEntries(Object.entries(record).map(mapEntry));
}

function convertToPixels(scale) {
  return mapEntries(scale, ([name, size]) => [
    name,
    size.endsWith("rem") ? `${parseFloat(size) * 16}px` : size,
  ]);
}

function declareVariables(colors) {
  return { ":root": mapEntries(colors, ([name, value]) => [`--${name}`, value]) };
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ["app", "components"].map((name) => path.join(__dirname, name, "**/*.{ts,tsx}")),
  // The theme follows the media query below. NativeWind's "media" mode throws in a dev web build.
  darkMode: "class",
  presets: [require("nativewind/preset")],
  theme: {
    // Only text is in rem, so that a browser's font size setting acts as a phone's does.
    spacing: convertToPixels(spacing),
    borderRadius: convertToPixels(borderRadius),
    extend: {
      colors: mapEntries(palette.light, ([name]) => [name, `var(--${name})`]),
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
