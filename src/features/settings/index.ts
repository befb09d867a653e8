export { BusinessForm } from './BusinessForm';
export { DefaultsForm } from './DefaultsForm';
export { NumberingForm } from './NumberingForm';
export { SettingsScreen } from './SettingsScreen';
export { PrivacyScreen } from './PrivacyScreen';
export { WordingForm } from './WordingForm';
