export { NightScreen as default } from '@features/journal/NightScreen';
