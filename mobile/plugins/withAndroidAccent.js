const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const name = 'colorAccent';

function assignColor(value) {
  return (mod) => ({ ...mod, modResults: Colors.assignColorValue(mod.modResults, { name, value }) });
}

/** Android draws the text cursor, selections and the calendar in this colour, which is otherwise teal. */
module.exports = function withAndroidAccent(config, { light, dark }) {
  const coloured = withAndroidColorsNight(withAndroidColors(config, assignColor(light)), assignColor(dark));
  const style = { add: true, parent: Styles.getAppThemeGroup(), name, value: `@color/${name}` };
  return withAndroidStyles(coloured, (mod) => ({
    ...mod,
    modResults: Styles.assignStylesValue(mod.modResults, style),
  }));
};
