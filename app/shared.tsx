export { SharedScreen as default } from '@features/settings/shared/SharedScreen';
