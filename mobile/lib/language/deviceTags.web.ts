// expo-localization also works out number formats, which would hold up the first screen.
export function deviceLanguageTags(): readonly string[] {
  return navigator.languages;
}
