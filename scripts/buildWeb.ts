import { buildWebAppIfStale } from '../backend/preview/webApp';

void buildWebAppIfStale();
