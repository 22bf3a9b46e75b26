export { MapHome as default } from '@features/map/MapHome';
