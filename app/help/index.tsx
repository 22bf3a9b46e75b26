export { SafetyOverlay as default } from '@features/safety/SafetyScreen';
