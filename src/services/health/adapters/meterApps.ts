const METER_APP =
  /contour|ascensia|one\s?touch|lifescan|accu.?chek|dario|ihealth|agamatrix|true\s?manager|keto.?mojo|beurer/i;
const SENSOR = /cgm|smartguide|eversense|sensor/i;

/** Bluetooth meters write finger-sticks without marking them as entered by hand. */
export function isMeterApp(names: string): boolean {
  return METER_APP.test(names) && !SENSOR.test(names);
}
