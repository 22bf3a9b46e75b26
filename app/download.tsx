export { DownloadScreen as default } from '@features/download/DownloadScreen';
