export { CompareScreen as default } from '@features/routes/compare/CompareScreen';
