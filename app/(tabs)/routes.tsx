export { RoutesScreen as default } from '@features/routes/list/RoutesScreen';
