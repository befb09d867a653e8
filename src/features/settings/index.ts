export { BusinessForm, DefaultsForm, NumberingForm } from './forms';
export { SettingsScreen } from './SettingsScreen';
