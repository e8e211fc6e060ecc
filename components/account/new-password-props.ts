export const NEW_PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoCapitalize: "none",
  autoComplete: "new-password",
  enterKeyHint: "go",
} as const;
