export { SafetyTab as default } from '@features/safety/SafetyScreen';
