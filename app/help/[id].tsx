export { SafetyCardScreen as default } from '@features/safety/SafetyCardScreen';
