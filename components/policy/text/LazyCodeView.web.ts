import { lazy } from 'react';

export const LazyCodeView = lazy(() => import('./CodeView'));
