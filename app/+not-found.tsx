export { UnknownLink as default } from '@features/shell/UnknownLink';
